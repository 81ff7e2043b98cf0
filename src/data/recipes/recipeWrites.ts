import type {Recipe} from './recipeTables';
import type {Services} from '../services';

export function saveRecipe(services: Services, recipe: Recipe): Promise<void> {
  return services.repository.transact(db => db.recipes.put(recipe));
}

/** Its batches stay, unlinked. */
export function deleteRecipe(services: Services, id: string): Promise<void> {
  return services.repository.transact(db => db.recipes.remove({id}));
}
