import { useState, type ReactElement, type ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/useTranslation';
import type { Comparison } from '@/lib/offline/outbox/resolution';
import type { Write } from '@/lib/offline/outbox/write';
import { ConflictFrame } from './ConflictFrame';
import { FieldChoice } from './FieldChoice';

interface Props<Item, Field extends string> {
  write: Write;
  comparison: Comparison<Item, Field>;
  labelOf(field: Field): string;
  textOf(item: Item, field: Field): string;
  /** For a change that is kept whole and not field by field. */
  whole?: Pick<Parameters<typeof ConflictFrame>[0], 'explanation' | 'keep'>;
  /** Above the fields. */
  children?: ReactNode;
}

/** Each field that differs starts on the side that changed it, so that saving at once keeps both people's work. */
export function FieldComparison<Item, Field extends string>(props: Props<Item, Field>): ReactElement {
  const { write, comparison, labelOf, textOf, whole, children } = props;
  const { mine, theirs, differing, open, same, edited } = comparison;
  const { t } = useTranslation('sync');
  const [kept, setKept] = useState(edited);
  const choose = (field: Field, keepsMine: boolean): void =>
    setKept(open.filter((other) => (other === field ? keepsMine : kept.includes(other))));

  const byField = {
    explanation: t(write.kind === 'draft' ? 'compare.draftKept' : 'compare.changeKept'),
    keep: { label: t('compare.save'), replacement: () => comparison.keeping(kept) },
  };
  const nothingToKeep = { explanation: t(differing.length > 0 ? 'compare.locked' : 'compare.agrees') };
  return (
    <ConflictFrame write={write} {...(whole ?? (open.length > 0 ? byField : nothingToKeep))}>
      {children}
      {differing.map((field) => (
        <FieldChoice
          key={field}
          label={labelOf(field)}
          mine={textOf(mine, field)}
          theirs={textOf(theirs, field)}
          choice={
            open.includes(field)
              ? { keepsMine: kept.includes(field), onChange: (side) => choose(field, side) }
              : undefined
          }
        />
      ))}
      {same.length > 0 && (
        <Text variant="caption">{t('compare.same', { fields: same.map(labelOf).join(', ').toLowerCase() })}</Text>
      )}
    </ConflictFrame>
  );
}
