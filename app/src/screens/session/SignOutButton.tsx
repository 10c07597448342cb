import { useState } from 'react';
import { Button } from '../../components/Button';
import { SignOutDialog } from './SignOutDialog';

export function SignOutButton() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Sign out"
        variant="secondary"
        icon="log-out-outline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <SignOutDialog onDismiss={() => setIsConfirming(false)} />}
    </>
  );
}
