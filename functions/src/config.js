export const REGION = 'europe-west1';

/** Returns the environment variable `name`. Throws if it is unset or blank. */
export function getRequiredVariable(name) {
  const value = process.env[name]?.trim();
  if (!value) throw new Error(`Environment variable ${name} is not set`);
  return value;
}
