import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';

import {FieldPair} from './FieldPair';
import type {Latest} from './agingViews';
import type {EntryValues} from './useEntryEditor';
import {useAppSelector} from '../../app/hooks';
import {selectUnit} from '../../app/settingsSlice';
import {Notice} from '../../components/Notice';
import {Field} from '../../components/form/Field';
import type {Editor} from '../../components/form/useEditor';
import {fillField} from '../../components/form/usePickedField';
import {looksLikeFahrenheit} from '../../data/entries/entryRules';
import {parseNumber} from '../../utils/numbers';
import {formatTemperature, toCelsius, withUnit} from '../../utils/units';

// The browser's text field knows only the older of these two names.
const KEEP_KEYBOARD = {submitBehavior: 'submit', blurOnSubmit: false} as const;

export const lastHint = (value: string | null): string | null => value && `Last: ${value}`;

/** The number as typed, even where it is out of range in °C. */
function typedDegrees(typed: string): number | null {
  try {
    return parseNumber(typed, {min: 0, max: Infinity}, '°C');
  } catch {
    return null;
  }
}

function FahrenheitQuestion({editor}: {editor: Editor<EntryValues>}): ReactElement | null {
  const degrees = typedDegrees(useWatch({control: editor.form.control, name: 'tempC'}));
  if (degrees === null || !looksLikeFahrenheit(degrees)) return null;
  const celsius = toCelsius(degrees, 'F');
  return (
    <Notice
      text={`Did you mean ${withUnit(degrees, '°F')}?`}
      action={`Use ${formatTemperature(celsius, 'C')}`}
      onAction={() => fillField(editor, 'tempC', celsius)}
    />
  );
}

interface Props {
  editor: Editor<EntryValues>;
  autoFocus: boolean;
  /** The values to show as hints. */
  latest: Latest | undefined;
}

export function ClimateFields({editor, autoFocus, latest}: Props): ReactElement {
  const unit = useAppSelector(selectUnit);
  const {setFocus} = editor.form;
  return (
    <>
      <FieldPair>
        <Field
          editor={editor}
          name="tempC"
          label="Temperature"
          hint={lastHint(formatTemperature(latest?.tempC ?? null, unit))}
          autoFocus={autoFocus}
          autoCorrect={false}
          returnKeyType="next"
          {...KEEP_KEYBOARD}
          onSubmitEditing={() => setFocus('humidityPct')}
        />
        <Field
          editor={editor}
          name="humidityPct"
          label="Humidity"
          hint={lastHint(withUnit(latest?.humidityPct ?? null, '%'))}
        />
      </FieldPair>
      {unit === 'C' && <FahrenheitQuestion editor={editor} />}
    </>
  );
}
