import {useMutation} from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {useServices} from 'context/services';
import {getErrorMessage} from 'formatting/errors';
import {translate} from 'i18n';

export function ShareDatabaseButton(): ReactElement {
  const {storage, fileSender} = useServices();
  const {mutate, isPending, error} = useMutation({
    mutationFn: async () =>
      fileSender.shareFile(await storage.copyDatabaseFile()),
  });
  return (
    <>
      <Button
        tone="accent"
        icon={Share2}
        label={translate('startup.shareDatabase')}
        disabled={isPending}
        onPress={() => mutate()}
      />
      {error && (
        <Notice
          tone="error"
          message={translate('startup.shareFailed', {
            reason: getErrorMessage(error),
          })}
        />
      )}
    </>
  );
}
