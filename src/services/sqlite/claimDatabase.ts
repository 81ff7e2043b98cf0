/** A phone runs one copy of the app, so there is nobody to share the database with. */
export async function claimDatabase(): Promise<void> {}
