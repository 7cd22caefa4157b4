// A `description` finishes the sentence "… must be", which a refused request is told.

/** Unknown fields are refused, so that a misspelt one is not silently ignored. */
export const objectOf = (properties, required = []) => ({
  type: 'object',
  properties,
  required,
  additionalProperties: false,
});

export const textMatching = (pattern, description) => ({
  type: 'string',
  pattern: pattern.source,
  description,
});

export const optionalLine = (maxLength) => ({
  ...textMatching(/^\P{Cc}*$/u, `null or one line of at most ${maxLength} characters`),
  nullable: true,
  maxLength,
});
