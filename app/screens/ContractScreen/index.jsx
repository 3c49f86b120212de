import { useTranslation } from 'react-i18next';
import PasswordRow from '../../components/account/PasswordRow.jsx';
import SessionRows from '../../components/account/SessionRows.jsx';
import FootNote from '../../components/FootNote.jsx';
import Screen from '../../components/Screen.jsx';
import ScrollBody from '../../components/ScrollBody.jsx';
import SectionLabel from '../../components/SectionLabel.jsx';
import { getContractState } from '../../domain/contractState.js';
import { useAccess } from '../../hooks/useAccess.js';
import { useContract } from '../../hooks/useContract.js';
import ContractActions from './ContractActions.jsx';
import ContractSummary from './ContractSummary.jsx';
import LockedFrame from './LockedFrame.jsx';
import TierList from './TierList.jsx';

/** Under a locked contract Settings cannot be reached, so this screen then has the account's actions. */
const ContractScreen = () => {
  const { t } = useTranslation();
  const contract = useContract();
  const { level } = useAccess();
  if (!contract) return null;

  const state = getContractState(contract, level);
  const isLocked = level === 'locked';
  const Frame = isLocked ? LockedFrame : Screen;
  return (
    <Frame
      title={t('common.screen.Contract')}
      isWhite
      footer={<ContractActions contract={contract} state={state} />}
    >
      <ScrollBody>
        <ContractSummary contract={contract} state={state} />
        {state !== 'removed' && (
          <TierList
            ownTier={state === 'none' ? null : contract.tier}
            ownTierLabel={t(isLocked ? 'contract.lastTier' : 'contract.ownTier')}
          />
        )}
        <FootNote text={t('common.privateCompany')} />
        {isLocked && (
          <>
            <SectionLabel title={t('settings.account')} />
            <SessionRows variant="outlined">
              <PasswordRow />
            </SessionRows>
          </>
        )}
      </ScrollBody>
    </Frame>
  );
};

export default ContractScreen;
