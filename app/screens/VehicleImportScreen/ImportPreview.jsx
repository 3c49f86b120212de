import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import ReadOnlyNote from '../../components/vehicles/ReadOnlyNote.jsx';
import Screen from '../../components/Screen.jsx';
import { scrollBodyProps } from '../../components/ScrollBody.jsx';
import { useAccess } from '../../hooks/useAccess.js';
import { useEditRunner } from '../../hooks/useEditRunner.js';
import { useEdits } from '../../hooks/useEdits.js';
import { useExclusiveRunner } from '../../hooks/useExclusiveRunner.js';
import PreviewHeader from './PreviewHeader.jsx';
import PreviewRow from './PreviewRow.jsx';
import { useImportPlan } from './useImportPlan.js';

const ImportPreview = ({ source, onChangeSource, onImported }) => {
  const { t } = useTranslation();
  const { canEditVehicles } = useAccess();
  const { saveRecords, createId } = useEdits();
  const runEdit = useEditRunner();
  const runExclusively = useExclusiveRunner();
  const plan = useImportPlan(source.table);
  const [isSaving, setIsSaving] = useState(false);
  const { records, counts, columnErrors } = plan;
  const omittedRowCount = counts.invalid + counts.over_limit;

  const importVehicles = async () => {
    setIsSaving(true);
    const vehicles = records.map((record) => ({ ...record, id: record.id ?? createId() }));
    const message = t('vehicleImport.done', { count: vehicles.length });
    if (await runEdit(() => saveRecords('vehicles', vehicles), message)) onImported();
    else setIsSaving(false);
  };

  const importButton = (
    <>
      {omittedRowCount > 0 && records.length > 0 && (
        <AppText variant="small" align="center">
          {t('vehicleImport.rowsLeftOut', { count: omittedRowCount })}
        </AppText>
      )}
      <Button
        title={
          records.length > 0
            ? t('vehicleImport.import', { count: records.length })
            : t('vehicleImport.nothingToImport')
        }
        isDisabled={records.length === 0}
        isBusy={isSaving}
        onPress={() => runExclusively(importVehicles)}
      />
    </>
  );

  // Without a required column every row has the same error, which the column's own message replaces.
  const isBlockedByColumns = columnErrors.length > 0 && records.length === 0;

  return (
    <Screen
      title={t('vehicleImport.previewTitle')}
      footer={canEditVehicles ? importButton : <ReadOnlyNote />}
    >
      <FlatList
        {...scrollBodyProps}
        data={isBlockedByColumns ? [] : plan.rows}
        keyExtractor={(row) => String(row.number)}
        renderItem={({ item }) => <PreviewRow row={item} />}
        ListHeaderComponent={<PreviewHeader source={source} plan={plan} onChangeSource={onChangeSource} />}
      />
    </Screen>
  );
};

export default ImportPreview;
