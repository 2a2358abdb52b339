/** Derived and device-bound fields, which a file can have and an import ignores. */
const EXPECTED_OMISSIONS = [
  "chores.lastDoneAt",
  "completions.id",
  "people.lastContactAt",
  "roomTasks.lastDoneAt",
  "settings.ageConfirmed18",
  "settings.backupOn",
  "settings.encryptOn",
  "settings.lockOn",
  "settings.onboarded",
  "settings.passphraseSalt",
  "settings.pinHash",
];

/** Returns the path of each field of `input` that its parsed `output` unexpectedly lacks. */
export function listOmittedPaths(pathPrefix: string, input: unknown, output: object): string[] {
  return Object.keys(input ?? {})
    .filter((key) => !(key in output))
    .map((key) => `${pathPrefix}${key}`)
    .filter((path) => !EXPECTED_OMISSIONS.includes(path));
}
