import {useMutation} from '@tanstack/react-query';
import {useContext, useState, type FC, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {CallError} from '../../../../domain/callError';
import {getErrorMessage} from '../../../../domain/errorMessages';
import {Button} from '../../../components/Button';
import {Field} from '../../../components/Field';
import {FormText} from '../../../components/FormText';
import {Image} from '../../../components/icons';
import {Column, Row} from '../../../components/layout';
import {useRuntime} from '../../../context/RuntimeContext';
import type {MediaStore} from '../../../services/MediaStore';
import type {LocalImage} from '../../../services/Photos';
import type {Services} from '../../../services/Services';
import {Thumbnail} from '../../shared/Artwork';
import {pickResizedPhoto} from '../../shared/pickImage';
import {URL_INPUT_PROPS, type FormFieldProps} from './formFields';
import {UnsavedUploadsContext, UPLOAD_MUTATION_KEY} from './uploads';

interface FormImageProps extends FormFieldProps {
  /** Seeds the poster that previews a missing image. */
  posterName?: string;
  pickFile?(services: Services): Promise<LocalImage | null>;
  renderPreview?(url: string): ReactNode;
}

/** Uploads a picked file. Without a media store, it takes an https address only. */
export const FormImage: FC<FormImageProps> = ({
  name,
  label,
  posterName = '',
  pickFile,
  renderPreview,
}) => {
  const runtime = useRuntime();
  const {media} = runtime;
  const unsavedUrls = useContext(UnsavedUploadsContext);
  const {field, fieldState} = useController<Record<string, string>>({name});
  const [isAddressShown, setIsAddressShown] = useState(!media);

  const upload = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: async (store: MediaStore) => {
      const file = await (pickFile
        ? pickFile(runtime)
        : pickResizedPhoto(runtime.photos));
      if (file) {
        const url = await store
          .upload(file)
          .catch(() => Promise.reject(new CallError('no-response')));
        unsavedUrls.add(url);
        field.onChange(url);
        setIsAddressShown(false);
      }
    },
  });
  const fieldError = isAddressShown ? undefined : fieldState.error?.message;

  return (
    <Field
      label={label}
      error={upload.error ? getErrorMessage(upload.error) : fieldError}>
      <Row gap={12}>
        {renderPreview ? (
          renderPreview(field.value)
        ) : (
          <Thumbnail name={posterName} imageUrl={field.value} size={92} />
        )}
        <Column fill gap={4}>
          {media && (
            <Button
              size="small"
              tone="soft"
              icon={Image}
              label={field.value ? 'Replace' : 'Choose'}
              aria-label={`Choose ${label.toLowerCase()}`}
              isLoading={upload.isPending}
              onPress={() => upload.mutate(media)}
            />
          )}
          {isAddressShown && (
            <FormText
              {...URL_INPUT_PROPS}
              isLabelHidden
              name={name}
              label={`${label} address`}
            />
          )}
          {!isAddressShown &&
            (field.value ? (
              <Button
                size="small"
                tone="link"
                label="Remove"
                aria-label={`Remove ${label.toLowerCase()}`}
                onPress={() => field.onChange('')}
              />
            ) : (
              <Button
                size="small"
                tone="link"
                label="Use a web address"
                onPress={() => setIsAddressShown(true)}
              />
            ))}
        </Column>
      </Row>
    </Field>
  );
};
