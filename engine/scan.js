// What a scan is, for the app, the server and the command alike.

export const SCAN_TYPES = ['url', 'email'];
export const SCAN_SOURCES = ['manual', 'qr', 'share', 'browser', 'recheck'];

/** In days. `null` keeps scans for ever. */
export const RETENTION_CHOICES = [30, 90, 365, null];

const PLAIN = { toColumn: (value) => value ?? null, fromColumn: (value) => value };
const json = (empty) => ({
  toColumn: (value) => JSON.stringify(value ?? empty) ?? null,
  fromColumn: (text) => JSON.parse(text ?? 'null') ?? empty,
});

/** What a check found. The phone's cache holds these too. */
export const JUDGEMENT_FIELDS = {
  phishingScore: PLAIN,
  reason: PLAIN,
  reasonKey: PLAIN,
  reasonValues: json({}),
  signals: json([]),
  finalUrl: PLAIN,
  openUrl: PLAIN,
};

/** All that the server's answer adds to a scan. */
export const ANSWER_FIELDS = { ...JUDGEMENT_FIELDS, domain: PLAIN, modelVersion: PLAIN };

/** What was asked, besides the target. Most scans have no `evidence`. */
export const REQUEST_FIELDS = { type: PLAIN, source: PLAIN, evidence: json(undefined) };

/** What only the phone that made the check knows. */
export const PHONE_FIELDS = { rawInput: PLAIN, fragment: PLAIN, otherLinks: json([]) };

function converter(direction) {
  return (fields, from) => {
    const converted = {};
    for (const name in fields) converted[name] = fields[name][direction](from[name]);
    return converted;
  };
}

/** `toColumns(fields, scan)` and `fromColumns(fields, row)`. A column has its field's name. */
export const toColumns = converter('toColumn');
export const fromColumns = converter('fromColumn');
