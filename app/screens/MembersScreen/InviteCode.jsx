import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import FootNote from '../../components/FootNote.jsx';
import { palette } from '../../constants/theme.js';
import { useFeedback } from '../../context/FeedbackContext.jsx';
import { toDateString } from '../../domain/dates.js';
import { useContract } from '../../hooks/useContract.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRequestRunner } from '../../hooks/useRequestRunner.js';

/** A new shareable invite. The server stores only the code's hash, so it cannot be shown again. */
const InviteCode = ({ invite: { record, code, url } }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { showToast } = useFeedback();
  const { runRequest } = useRequestRunner();
  const organisation = useContract()?.organisation_name;

  const shareCode = () => Share.share({ message: t('members.code.shareText', { organisation, code, url }) });
  const copyCode = async () => {
    await Clipboard.setStringAsync(code);
    showToast(t('members.code.copied'));
  };

  return (
    <>
      <Card variant="muted">
        <AppText variant="display" color={palette.accent} align="center" selectable>
          {code}
        </AppText>
        <AppText variant="small" align="center">
          {`${t(`common.role.${record.role}`)} · ${t('members.validUntil', { date: formatDate(toDateString(record.expires_at)) })}`}
        </AppText>
      </Card>
      <FootNote text={t('members.code.note')} />
      <Button icon="share-outline" title={t('members.code.share')} onPress={() => runRequest(shareCode)} />
      <Button
        variant="secondary"
        icon="copy-outline"
        title={t('members.code.copy')}
        onPress={() => runRequest(copyCode)}
      />
    </>
  );
};

export default InviteCode;
