import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '@/constants/theme';
import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  text?: string | null;
  tone?: Tone;
  icon?: IconName;
  /** Buttons, or more detail. */
  children?: ReactNode;
}

/** Something the user should know before going on. A danger notice is read out when it appears. */
export function Notice({ title, text, tone = 'warning', icon = 'alert-circle', children }: Props): ReactElement {
  return (
    <Card accent={tone}>
      <Row gap="md" role={tone === 'danger' ? 'alert' : undefined} aria-live="polite">
        <IconTile name={icon} tone={tone} />
        <Column gap="none" grow>
          <Text variant="strong">{title}</Text>
          {text ? <Text tone="neutral">{text}</Text> : null}
        </Column>
      </Row>
      {children}
    </Card>
  );
}
