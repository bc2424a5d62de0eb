import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { BottomSheet } from '../ui/BottomSheet';
import { IconButton } from '../ui/IconButton';
import { ListItem } from '../ui/ListItem';
import { Stack } from '../ui/Stack';

import { LOG_TARGETS } from './logTargets';

export function LogMenuButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function openForm(route: string): void {
    setIsOpen(false);
    router.push(route);
  }

  return (
    <>
      <IconButton
        icon="add"
        label="Add an entry"
        variant="tinted"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Add an entry">
        <Stack gap="none">
          {Object.values(LOG_TARGETS).map(({ label, icon, tone, route }) => (
            <ListItem
              key={label}
              title={label}
              icon={icon}
              tone={tone}
              onPress={() => openForm(route)}
            />
          ))}
        </Stack>
      </BottomSheet>
    </>
  );
}
