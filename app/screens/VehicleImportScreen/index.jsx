import { useState } from 'react';
import { useUnsavedChangesPrompt } from '../../hooks/useUnsavedChangesPrompt.js';
import ImportPreview from './ImportPreview.jsx';
import SourceStep from './SourceStep.jsx';

const VehicleImportScreen = ({ navigation }) => {
  const [pastedText, setPastedText] = useState('');
  const [source, setSource] = useState(null);
  const allowLeaving = useUnsavedChangesPrompt(pastedText !== '' || source !== null);

  const leaveScreen = () => {
    allowLeaving();
    navigation.goBack();
  };

  return source ? (
    <ImportPreview source={source} onChangeSource={() => setSource(null)} onImported={leaveScreen} />
  ) : (
    <SourceStep pastedText={pastedText} onChangePastedText={setPastedText} onRead={setSource} />
  );
};

export default VehicleImportScreen;
