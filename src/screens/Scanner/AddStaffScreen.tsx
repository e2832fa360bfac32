import {useState} from 'react';
import type {ScanResult} from '../../../domain/rewards/types';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/Toast';
import {useRuntime} from '../../context/RuntimeContext';
import type {StackScreen} from '../../navigation/routes';
import {CodeReader} from './CodeReader';

export const AddStaffScreen: StackScreen<'AddStaff'> = ({navigation}) => {
  const {api, queryClient} = useRuntime();
  const [scan, setScan] = useState<ScanResult | null>(null);

  const addColleague = async ({scanId, displayName}: ScanResult) => {
    await api.call('setStaffRole', {scanId, staff: true});
    queryClient.invalidateQueries({queryKey: ['listStaff']});
    showToast(
      `${displayName} is on the team`,
      'Backstage is now on their Me tab.',
    );
    navigation.popTo('Team');
  };

  return (
    <Screen>
      <CodeReader
        title="Add a colleague"
        hint="Ask them to open My QR"
        isPaused={scan !== null}
        onScan={setScan}
      />
      {scan && (
        <ConfirmSheet
          title={`Add ${scan.displayName}?`}
          message="They’ll be able to award points, edit everything and add or remove staff."
          confirmLabel="Add to the team"
          onConfirm={() => addColleague(scan)}
          onClose={() => setScan(null)}
        />
      )}
    </Screen>
  );
};
