import type {ReactElement} from 'react';

import {Choices, optionsOf} from '../../components/Choices';
import {Section} from '../../components/Section';
import {Note} from '../../components/Typography';
import {quoted} from '../../data/sensor/reader/csvRows';
import type {Answers, SensorFile} from '../../data/sensor/reader/readSensorFile';
import {formatDate} from '../../utils/dateFormat';

const UNITS = optionsOf({C: '°C', F: '°F'});
const ORDERS = {dayFirst: 'Day first', monthFirst: 'Month first', yearFirst: 'Year first'};

interface Props {
  file: SensorFile;
  answers: Answers;
  onAnswer(more: Answers): void;
}

/** Asks what the file leaves open. No answer is preselected. */
export function FileQuestions({file, answers, onAnswer}: Props): ReactElement {
  const {dateDoubt, asksUnit} = file;
  return (
    <>
      {dateDoubt && (
        <Section title={`Which day is ${quoted(dateDoubt.date)}?`}>
          <Note>The file does not show the order of day and month.</Note>
          <Choices
            label="Order of day and month"
            perRow={1}
            options={dateDoubt.orders.map(value => ({
              value,
              label: `${ORDERS[value]}: ${formatDate(dateDoubt.meanings[value]!)}`,
            }))}
            value={answers.order ?? null}
            onChange={order => onAnswer({order})}
          />
        </Section>
      )}
      {asksUnit && (
        <Section title="Which unit are the temperatures in?">
          <Note>The file does not say. The hygrometer’s app shows it.</Note>
          <Choices
            label="Temperature unit of the file"
            options={UNITS}
            value={answers.unit ?? null}
            onChange={unit => onAnswer({unit})}
          />
        </Section>
      )}
    </>
  );
}
