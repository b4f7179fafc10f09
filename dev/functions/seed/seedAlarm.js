export async function seedAlarm() {}
