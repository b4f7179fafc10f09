export async function seedHealth() {}
