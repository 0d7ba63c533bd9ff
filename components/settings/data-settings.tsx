import { useState } from 'react';

import { ConfirmDelete } from '@/components/history/confirm-delete';
import { useExport } from '@/components/progress/use-export';
import { Badge } from '@/components/ui/badge';
import { Typography } from '@/components/ui/typography';
import { useIsPro } from '@/store/pro-store';
import { deleteAllData, useSprintsStore } from '@/store/sprints-store';
import { countOf } from '@/utils/count-of';

import { SettingsGroup } from './settings-group';
import { SettingsRow } from './settings-row';

export function DataSettings() {
  const { sprints, faults } = useSprintsStore();
  const isPro = useIsPro();
  const exportRuns = useExport();
  const [confirming, setConfirming] = useState(false);
  const stored = countOf(sprints.length + faults.length, 'sprint');
  const kept = isPro ? 'You keep Pro.' : 'Used free sprints are not given back.';

  return (
    <SettingsGroup title="Your data">
      <Typography tone="soft">
        History and photos stay on this phone and are in no backup or transfer. Export your times
        before you change phones.
      </Typography>
      <SettingsRow icon="share-outline" label="Export all CSV" onPress={() => exportRuns(sprints)}>
        {!isPro && <Badge label="Pro" />}
      </SettingsRow>
      <SettingsRow
        icon="trash-outline"
        label="Delete all data"
        tone="danger"
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <ConfirmDelete
          title="Delete all data?"
          message={`This deletes ${stored} and every photo, name and note, for good. ${kept}`}
          action="Delete everything"
          done="All data deleted."
          onDelete={deleteAllData}
          onClose={() => setConfirming(false)}
        />
      )}
    </SettingsGroup>
  );
}
