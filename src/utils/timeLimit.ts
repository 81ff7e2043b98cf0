/** Fails if `work` has not ended after `limit` milliseconds. The work itself goes on. */
export function withTimeLimit<T>(limit: number, work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => reject(new Error('It took too long. Try again.')), limit);
    work
      .finally(() => clearTimeout(timeout))
      .then(resolve)
      .catch(reject);
  });
}
