import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text';

interface RichTextProps extends TextProps {
  children: string;
}

/** Renders a translation whose `**marked**` parts are bold. Do not pass it text that the user typed. */
export function RichText({ children, ...props }: RichTextProps): ReactNode {
  return (
    <Text {...props}>
      {children.split('**').map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant={props.variant} color={props.color} weight="bold">
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
