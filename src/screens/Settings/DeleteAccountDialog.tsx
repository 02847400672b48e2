import { useState } from 'react';

import { ConfirmDialog, TextBox } from '../../components';
import { useDeleteAccountDataMutation } from '../../api';
import { describeError } from '../../api/errors';

const CONFIRMATION_WORD = 'DELETE';

type DeleteAccountDialogProps = {
  childNames: string[];
  onCancel: () => void;
};

export function DeleteAccountDialog({
  childNames,
  onCancel,
}: DeleteAccountDialogProps) {
  const [typedText, setTypedText] = useState('');
  const [deleteAccountData, deletion] = useDeleteAccountDataMutation();
  const scope =
    childNames.length === 0
      ? ''
      : ` and everything for ${childNames.length > 2 ? 'your children' : childNames.join(' and ')}`;

  return (
    <ConfirmDialog
      isDestructive
      icon="trash-can-outline"
      title="Delete all your data?"
      message={`This removes your account${scope}. It can't be undone. Type ${CONFIRMATION_WORD} to confirm.`}
      input={
        <TextBox
          aria-label={`Type ${CONFIRMATION_WORD} to confirm`}
          placeholder="Type here"
          autoCapitalize="characters"
          autoCorrect={false}
          value={typedText}
          onChangeText={setTypedText}
        />
      }
      confirmLabel="Delete"
      isConfirmDisabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
      isLoading={deletion.isLoading}
      error={deletion.error && describeError(deletion.error)}
      onConfirm={() => deleteAccountData()}
      onCancel={onCancel}
    />
  );
}
