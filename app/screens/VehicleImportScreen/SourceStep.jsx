import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Banner from '../../components/Banner.jsx';
import Button from '../../components/Button.jsx';
import FootNote from '../../components/FootNote.jsx';
import Screen from '../../components/Screen.jsx';
import ScrollBody from '../../components/ScrollBody.jsx';
import TextField from '../../components/TextField.jsx';
import { palette } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.jsx';
import { MAX_IMPORT_BYTES, readTable } from '../../domain/vehicleCsv/readTable.js';
import ExampleTable from './ExampleTable.jsx';
import { useImportErrorText } from './useImportErrorText.js';

/** Reads a picked file or pasted cells, and calls `onRead` with `{ name, table }`. */
const SourceStep = ({ pastedText, onChangePastedText, onRead }) => {
  const { t } = useTranslation();
  const { files } = useServices();
  const getErrorText = useImportErrorText();
  const [fileError, setFileError] = useState(null);
  const [pasteError, setPasteError] = useState(null);

  const readSource = ({ name, text }, setError) => {
    const table = readTable(text);
    if (table.error) setError(table.error);
    else onRead({ name, table });
  };

  const pickFile = async () => {
    setFileError(null);
    const file = await files.pickTextFile({ maxBytes: MAX_IMPORT_BYTES }).catch(setFileError);
    if (file) readSource(file, setFileError);
  };

  const changePastedText = (text) => {
    setPasteError(null);
    onChangePastedText(text);
  };

  const footer =
    pastedText.trim() === '' ? (
      <Button icon="document-outline" title={t('vehicleImport.pickFile')} onPress={pickFile} />
    ) : (
      <Button
        title={t('vehicleImport.previewPasted')}
        onPress={() => readSource({ name: t('vehicleImport.pastedCells'), text: pastedText }, setPasteError)}
      />
    );

  return (
    <Screen isWhite title={t('vehicleImport.title')} footer={footer}>
      <ScrollBody>
        {fileError && (
          <Banner
            tone="danger"
            icon="alert-circle"
            title={t('vehicleImport.fileNotRead')}
            message={getErrorText(fileError)}
          />
        )}
        <AppText variant="title" role="heading">
          {t('vehicleImport.heading')}
        </AppText>
        <AppText color={palette.textSecondary}>{t('vehicleImport.intro')}</AppText>
        <ExampleTable />
        <TextField
          label={t('vehicleImport.pasteLabel')}
          placeholder={t('vehicleImport.pastePlaceholder')}
          value={pastedText}
          onChangeText={changePastedText}
          error={pasteError && getErrorText(pasteError)}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          inputStyle={styles.pasteInput}
        />
        <FootNote text={t('vehicleImport.note')} />
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  pasteInput: { height: 112, textAlignVertical: 'top' },
});

export default SourceStep;
