import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button } from '../components/Button.js';
import { Field } from '../components/Field.js';
import { FormScreen } from '../components/FormScreen.js';
import { Options } from '../components/Options.js';
import { Thumbnail } from '../components/Picture.js';
import { Text } from '../components/Text.js';
import { extraForm } from '../utils/rules/forms.js';
import { useCrewSync, useSync } from '../utils/state/hooks.js';
import { useStopForm } from '../utils/state/useStopForm.js';
import { useStopFrame } from '../utils/state/useStopFrame.js';
import { useStopWork } from '../utils/state/useStopWork.js';

const schema = extraForm.extend({ photoId: z.string() });

/** @param {import('../utils/state/routes.js').ScreenProps<'ExtraWork'>} props */
export function ExtraWorkScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { stopId, takenPhotoId } = route.params;
  const { stop, frame } = useStopFrame(stopId);
  const { thumbnailUri } = useCrewSync();
  const usualServices = useSync(({ settings }) => settings.usualServices);
  const { addExtra } = useStopWork(stopId);
  const form = useStopForm(schema, { stopId, fields: ['service', 'photoId'] }, ({ service }) =>
    addExtra({ service, photoId: photo?.id }),
  );
  const { control, setValue } = form;

  useEffect(() => {
    if (takenPhotoId) setValue('photoId', takenPhotoId, { shouldDirty: true });
  }, [takenPhotoId, setValue]);
  // A draft may name a photo that has since been removed.
  const photoId = useWatch({ control, name: 'photoId' });
  /** @type {import('../utils/rules/snapshot.js').Photo | undefined} */
  const photo = stop?.photos.find(({ id }) => id === photoId);

  const options = usualServices
    .filter((service) => !stop?.services.includes(service))
    .map((service) => ({ value: service, label: service }));
  return (
    <FormScreen
      frame={frame}
      form={form}
      title={t('extra.title')}
      about={stop?.customerName ?? ''}
      submitLabel={t('extra.save')}
    >
      {options.length > 0 && (
        <Options label={t('extra.usual')} name="service" control={control} options={options} />
      )}
      <Field label={t('extra.service')} hint={t('extra.hint')} name="service" control={control} />
      {photo ? (
        <Thumbnail
          id={photo.id}
          label={t('extra.photo')}
          load={thumbnailUri}
          style={styles.photo}
        />
      ) : (
        <Button
          label={t('extra.addPhoto')}
          icon="camera"
          onPress={() => navigation.navigate('Camera', { stopId, phase: 'after', forExtra: true })}
        />
      )}
      <Text tone="quiet">{t('extra.photoHint')}</Text>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ photo: { alignSelf: 'flex-start' } });
