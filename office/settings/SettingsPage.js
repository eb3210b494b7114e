import { useState } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useBlocker } from 'react-router';
import { pick } from '../../server/forms/fields.js';
import { settingsForm } from '../../server/forms/settings.js';
import { useScheduleWrite } from '../actions/useScheduleWrite.js';
import { FormField, WeekdaysField } from '../forms/fields.js';
import { useCheckedForm } from '../forms/useCheckedForm.js';
import { DiscardDialog } from '../parts/Dialog.js';
import { Choice } from '../parts/Field.js';
import { WriteError } from '../parts/WriteError.js';
import { Loaded, Page } from '../parts/Page.js';
import { PositionField } from '../positions/PositionField.js';
import { useSettings } from './useSettings.js';

/** @import { Settings } from '../../server/forms/settings.js' */

const NAMES = /** @type {(keyof Settings)[]} */ (Object.keys(settingsForm.shape));

/** @param {{ settings: Settings, version: number, onEdit: () => void, onSaved: () => void }} props */
function SettingsForm({ settings, version, onEdit, onSaved }) {
  const { form, body, isDirty } = useCheckedForm(
    settingsForm,
    { ...settings, dayHours: String(settings.dayHours) },
    (_, changed) =>
      'dayHours' in changed ? { ...changed, dayHours: Number(changed.dayHours) } : changed,
  );
  const write = useScheduleWrite('/settings', onSaved, version);
  const leaving = useBlocker(isDirty && !write.isPending);
  const zones = new Set([settings.timeZone, ...Intl.supportedValuesOf('timeZone')]);
  return (
    <FormProvider {...form}>
      <form
        className="stack settings"
        onFocus={onEdit}
        onSubmit={form.handleSubmit(() => write.isPending || write.mutate(body ?? {}))}
      >
        <FormField name="name" label="Business name" hint="It heads each proof of a visit." />
        <FormField name="timeZone" as="select" hint="It decides what today is, wherever you are.">
          {[...zones].sort().map((zone) => (
            <option key={zone} value={zone}>
              {zone.replaceAll('_', ' ')}
            </option>
          ))}
        </FormField>
        <WeekdaysField name="workingDays" />
        <FormField
          name="dayHours"
          label="Hours in a full day"
          inputMode="decimal"
          hint="The Week view marks a crew's day that holds more work than this."
        />
        <Controller
          name="shop"
          render={({ field }) => (
            <PositionField label="Shop" value={field.value} onChange={field.onChange} />
          )}
        />
        <Choice label="Crews record their hours in the app" {...form.register('trackHours')} />
        <FormField
          name="privacyUrl"
          inputMode="url"
          hint="The address of your privacy policy, which the app links to. The app stores ask for one."
        />
        <WriteError write={write} />
        <div className="actions">
          <button className="next" disabled={!isDirty} aria-busy={write.isPending}>
            Save
          </button>
        </div>
      </form>
      {leaving.state === 'blocked' && (
        <DiscardDialog onKeep={leaving.reset} onDiscard={leaving.proceed} />
      )}
    </FormProvider>
  );
}

/**
 * The form follows the server until someone starts on it, and again once it is saved.
 * @param {{ saved: Settings, version: number }} props
 */
function Editor({ saved, version }) {
  const [opened, setOpened] = useState(/** @type {Settings | null} */ (null));
  const [saves, setSaves] = useState(0);
  const settings = opened ?? saved;
  return (
    <SettingsForm
      key={JSON.stringify([saves, settings])}
      settings={settings}
      version={version}
      onEdit={() => setOpened(settings)}
      onSaved={() => {
        setOpened(null);
        setSaves(saves + 1);
      }}
    />
  );
}

export function SettingsPage() {
  return (
    <Page title="Settings" narrow>
      <Loaded read={useSettings()}>
        {(reply) => <Editor saved={pick(reply, NAMES)} version={reply.version} />}
      </Loaded>
    </Page>
  );
}
