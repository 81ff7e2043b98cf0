import {useState, type ReactElement} from 'react';

import {useRecipe} from '../../app/heldSelectors';
import {useAppSelector, useServices} from '../../app/hooks';
import type {ScreenProps} from '../../app/routes';
import {selectUnit} from '../../app/settingsSlice';
import {useConfirm} from '../../components/ConfirmProvider';
import {DeleteButton} from '../../components/DeleteButton';
import {Heading} from '../../components/Typography';
import {CheeseTypeField} from '../../components/form/CheeseTypeField';
import {Field} from '../../components/form/Field';
import {FormScreen} from '../../components/form/FormScreen';
import {optionalTextCodec, textCodec} from '../../components/form/codecs';
import {useEditor} from '../../components/form/useEditor';
import {useLeaveGuard} from '../../components/form/useLeaveGuard';
import {makeFieldsSchema} from '../../data/makeLogs/makeLogTables';
import {deleteRecipe, saveRecipe} from '../../data/recipes/recipeWrites';
import {LENGTHS} from '../../data/schema/ranges';
import {MakeFieldset, makeCodecs} from '../makeLog/MakeFieldset';

export function RecipeFormScreen({navigation, route}: ScreenProps<'RecipeForm'>): ReactElement {
  const services = useServices();
  const confirm = useConfirm();
  const [recipe] = useState(useRecipe(route.params.recipeId));
  const editor = useEditor({
    codecs: {
      name: textCodec(LENGTHS.name),
      cheeseType: textCodec(LENGTHS.name),
      notes: optionalTextCodec(LENGTHS.notes),
      ...makeCodecs(useAppSelector(selectUnit)),
    },
    initial: {
      name: '',
      cheeseType: '',
      notes: null,
      ...recipe,
      ...makeFieldsSchema.parse(recipe?.defaults ?? {}),
    },
    required: {name: 'Enter a name.'},
  });
  const {leave, leaving} = useLeaveGuard(editor.edited);

  const save = editor.submit(async ({name, cheeseType, notes, ...defaults}) => {
    await saveRecipe(services, {
      id: recipe?.id ?? services.newId(),
      name,
      cheeseType,
      notes,
      defaults,
    });
    leave();
  });

  async function confirmAndDelete(): Promise<void> {
    const text = 'The batches made from it are kept.';
    if (
      recipe &&
      (await confirm({title: `Delete ${recipe.name}?`, text, yes: 'Delete', destructive: true}))
    ) {
      await deleteRecipe(services, recipe.id);
      leave(navigation.popToTop);
    }
  }

  return (
    <FormScreen title={recipe ? 'Edit recipe' : 'New recipe'} onSave={save} disabled={leaving}>
      <Field editor={editor} name="name" label="Name" autoFocus={!recipe} />
      <CheeseTypeField editor={editor} />
      <Field editor={editor} name="notes" label="Notes" multiline />
      <Heading>Defaults for the make log</Heading>
      <MakeFieldset editor={editor} />
      {recipe && <DeleteButton label="Delete recipe" onDelete={confirmAndDelete} />}
    </FormScreen>
  );
}
