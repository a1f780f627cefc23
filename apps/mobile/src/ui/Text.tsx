import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useTheme } from './theme';

const KINDS = {
  figure: { fontSize: 40, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 22, fontWeight: '600' },
  strong: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 17 },
  caption: { fontSize: 14 },
} as const;

interface Props extends TextProps {
  kind?: keyof typeof KINDS;
  tone?: 'text' | 'secondary' | 'action' | 'error' | 'surface';
}

export function Text({ kind = 'body', tone = 'text', style, ...rest }: Props): ReactElement {
  return (
    <NativeText
      {...rest}
      style={[KINDS[kind], { color: useTheme()[tone], fontVariant: ['tabular-nums'] }, style]}
    />
  );
}
