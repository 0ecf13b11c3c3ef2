import type { ReactElement, ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { Text } from './text';
import { makeStyles, RADIUS, space, type Space } from './theme';

interface BoxProps extends ViewProps {
  gap?: Space | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'lg', align, justify, grow, style, ...props }: BoxProps): ReactElement {
  const box = { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[box, grow && { flex: 1, minWidth: 0 }, style]} />;
}

export function Inline({ wrap, style, ...props }: BoxProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      gap="sm"
      align="center"
      {...props}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}

export function Panel({ style, ...props }: BoxProps): ReactElement {
  return <Column gap="md" {...props} style={[useStyles().panel, style]} />;
}

interface CaptionProps {
  children: string;
  /** Stands at the far end of the rule. */
  end?: ReactNode;
}

/** An annotation followed by a rule to the edge. */
export function Caption({ children, end }: CaptionProps): ReactElement {
  const styles = useStyles();
  return (
    <Inline gap="md">
      <Text variant="caption" level={2}>
        {children}
      </Text>
      <View style={styles.rule} />
      {end}
    </Inline>
  );
}

interface SectionProps {
  title: string;
  end?: ReactNode;
  /** Rows bring their own spacing, so a section of rows takes `none`. */
  gap?: BoxProps['gap'];
  children: ReactNode;
}

export function Section({ title, end, gap = 'lg', children }: SectionProps): ReactElement {
  return (
    <Column gap={gap === 'none' ? 'xs' : 'md'}>
      <Caption end={end}>{title}</Caption>
      <Column gap={gap}>{children}</Column>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  panel: {
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  rule: { flex: 1, minWidth: space.lg, height: 1, backgroundColor: colors.rule },
}));
