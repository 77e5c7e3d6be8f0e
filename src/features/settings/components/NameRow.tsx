import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { DisplayNameField, useUpdateProfile } from '@/features/account';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { Button } from '@/shared/ui/Button';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { RequestError } from '@/shared/ui/RequestError';

export function NameRow({ displayName }: { displayName: string }) {
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);
  return (
    <>
      <ListRow
        title="Name"
        subtitle={displayName}
        leading={<IconTile icon={UserRound} />}
        onPress={() => setIsEditing(true)}
      />
      <BottomSheet title="Edit name" isOpen={isEditing} onClose={closeSheet}>
        <NameForm displayName={displayName} onSaved={closeSheet} />
      </BottomSheet>
    </>
  );
}

function NameForm({ displayName, onSaved }: { displayName: string; onSaved: () => void }) {
  const update = useUpdateProfile();
  const form = useForm({ defaultValues: { displayName } });
  const submitForm = form.handleSubmit((values) => update.mutate(values, { onSuccess: onSaved }));
  return (
    <FormProvider {...form}>
      <DisplayNameField autoFocus enterKeyHint="done" onSubmitEditing={() => submitForm()} />
      <RequestError error={update.error} />
      <Button label="Save" isBusy={update.isPending} onPress={submitForm} />
    </FormProvider>
  );
}
