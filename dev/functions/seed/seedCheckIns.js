export async function seedCheckIns() {}
