import type {FC} from 'react';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';

interface PersonRowProps {
  name: string;
  subtitle?: string;
  actionLabel: string;
  isLoading?: boolean;
  onAction(): void;
}

export const PersonRow: FC<PersonRowProps> = ({
  name,
  subtitle,
  actionLabel,
  isLoading,
  onAction,
}) => (
  <ListRow
    leading={<Avatar name={name} />}
    title={name}
    subtitle={subtitle}
    trailing={
      <Button
        size="small"
        tone="outline"
        label={actionLabel}
        aria-label={`${actionLabel} ${name}`}
        isLoading={isLoading}
        onPress={onAction}
      />
    }
  />
);
