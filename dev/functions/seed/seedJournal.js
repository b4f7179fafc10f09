export async function seedJournal() {}
