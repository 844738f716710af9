import { typography } from '@civic/theme';
import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { detectLanguage } from './detectLanguage';

const TELUGU_LINE_HEIGHT = typography.body.teluguLineHeight / typography.body.fontSize;

/** Shows text that a user typed, in either script, with its line breaks. */
export function UserText({ text }: { text: string }): ReactElement {
  const language = detectLanguage(text);
  return (
    <Text lang={language} lh={TELUGU_LINE_HEIGHT} style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
      {text}
    </Text>
  );
}
