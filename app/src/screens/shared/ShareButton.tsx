import { useState, type ReactNode } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListItem';
import { MenuRow } from '../../components/MenuRow';
import type { ReportReader } from '../../features/sharing/Report';
import { useSharing } from './useSharing';

interface ShareButtonProps {
  readReport: ReportReader;
  onOpen?(): void;
  /** Rows of options for the report. */
  children?: ReactNode;
}

export function ShareButton({ readReport, onOpen, children }: ShareButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { actions, progressDialog } = useSharing(readReport);

  function openSheet() {
    onOpen?.();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton icon="share-social-outline" label="Share" onPress={openSheet} />
      {isOpen && (
        <BottomSheet title="Share" onDismiss={() => setIsOpen(false)}>
          {children && <ListCard>{children}</ListCard>}
          <ListCard>
            {actions.map(({ icon, label, onPress }) => (
              <MenuRow
                key={label}
                icon={icon}
                label={label}
                onPress={() => {
                  setIsOpen(false);
                  onPress();
                }}
              />
            ))}
          </ListCard>
        </BottomSheet>
      )}
      {progressDialog}
    </>
  );
}
