import { useState } from 'react';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useProgressStore } from '../../contexts/ProgressContext.js';
import useAnnouncement from '../../hooks/useAnnouncement.js';
import { MAX_MEGABYTES, createBackup, restoreBackup } from '../../services/backup/backup.js';
import { chooseFile, offerFile } from '../../services/backup/files';
import { readClock } from '../../services/clock.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Label from '../Label.js';
import Section from '../Section.js';

const WORKING = { message: 'working' };

const save = async (store) => {
  const { name, text, problem } = await createBackup(store, readClock());
  if (problem) return { problem };
  await offerFile(name, text);
  return { message: 'saved' };
};

const describe = (t, { message, problem, added }) => {
  if (message) return t(`backup.${message}`);
  if (problem) return t(`backup.problem.${problem}`, { size: MAX_MEGABYTES });
  if (!added) return t('backup.nothingNew');
  const lines = Object.entries(added)
    .filter(([, number]) => number > 0)
    .map(([what, number]) => t(`backup.added.${what}`, { number }));
  return [t('backup.restored'), ...lines].join('\n');
};

const BackupSection = () => {
  const { t } = useLocale();
  const store = useProgressStore();
  const [status, setStatus] = useState(null);
  const text = status && describe(t, status);
  useAnnouncement(text);

  const onSave = async () => {
    setStatus(WORKING);
    setStatus(await save(store).catch(() => ({ problem: 'notCreated' })));
  };

  const onRestore = async () => {
    try {
      // The buttons stay on while the chooser is open: some browsers never say that it was closed.
      const file = await chooseFile();
      if (!file) return;
      setStatus(WORKING);
      setStatus(await restoreBackup(store, file, readClock()));
    } catch {
      setStatus({ problem: 'notOpened' });
    }
  };

  return (
    <Section title={t('backup.title')}>
      <Card>
        <Label variant="small" tone="muted">
          {t('backup.about')}
        </Label>
        <Button
          testID="backup-save"
          icon="tray-arrow-up"
          label={t('backup.save')}
          disabled={status === WORKING}
          onPress={onSave}
        />
        <Button
          testID="backup-restore"
          icon="tray-arrow-down"
          label={t('backup.restore')}
          disabled={status === WORKING}
          onPress={onRestore}
        />
        {text && (
          <Label
            testID={status === WORKING ? 'backup-working' : 'backup-status'}
            tone={status.problem ? 'wrong' : 'ink'}
          >
            {text}
          </Label>
        )}
      </Card>
    </Section>
  );
};

export default BackupSection;
