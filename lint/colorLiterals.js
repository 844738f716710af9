const message = 'Use a colour from @civic/theme.';
const COLOR_VALUE = String.raw`/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\()/i`;
const COLOR_NAME = '/^(white|black|red|green|blue|yellow|orange|purple|pink|brown|gr[ae]y|teal)$/';

export const colorLiteralSelectors = [
  { selector: `Literal[value=${COLOR_VALUE}]`, message },
  { selector: `TemplateElement[value.raw=${COLOR_VALUE}]`, message },
  { selector: `Property[key.name=/color$/i] > Literal[value=${COLOR_NAME}]`, message },
  { selector: `JSXAttribute[name.name=/(color|fill|stroke)$/i] > Literal[value=${COLOR_NAME}]`, message },
];
