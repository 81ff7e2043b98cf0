import type {ReactElement} from 'react';

import {selectRecipes} from '../../app/heldSelectors';
import {useAppSelector} from '../../app/hooks';
import {CheckRow} from '../../components/CheckRow';
import {SelectField} from '../../components/form/SelectField';
import type {Editor} from '../../components/form/useEditor';
import {fillField, usePickedField} from '../../components/form/usePickedField';

interface Props<Values> {
  editor: Editor<Values>;
  /** Only a new batch can be prefilled. */
  prefill?: {checked: boolean; onChange(checked: boolean): void};
}

/** Links a recipe. With no recipes saved there is nothing to show. */
export function RecipeLinkFields<Values extends {recipeId: string | null; cheeseType: string}>({
  editor,
  prefill,
}: Props<Values>): ReactElement | null {
  const recipes = useAppSelector(selectRecipes);
  const linkedId = usePickedField(editor, 'recipeId').value;
  if (recipes.length === 0) return null;
  const typeOf = (id: unknown): string =>
    recipes.find(recipe => recipe.id === id)?.cheeseType ?? '';

  /** The cheese type follows the recipe, unless the maker has typed one. */
  function followRecipe(id: string): void {
    const typed = editor.form.getValues('cheeseType');
    if (prefill?.checked && (!typed || typed === typeOf(linkedId)))
      fillField(editor, 'cheeseType', typeOf(id));
  }

  const options = [
    {value: '', label: 'None'},
    ...recipes.map(({id, name}) => ({value: id, label: name})),
  ];
  return (
    <>
      <SelectField
        editor={editor}
        name="recipeId"
        label="Recipe"
        options={options}
        onPick={followRecipe}
      />
      {linkedId && prefill ? <CheckRow label="Prefill from recipe" {...prefill} /> : null}
    </>
  );
}
