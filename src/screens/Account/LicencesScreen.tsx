import {useState, type FC} from 'react';
import licences from '../../assets/licences.json';
import {StackHeader} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {Screen, ScrollBody} from '../../components/Screen';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';

export const LicencesScreen: FC = () => {
  const [openLicence, setOpenLicence] = useState<
    (typeof licences)[number] | null
  >(null);
  return (
    <Screen>
      <StackHeader title="Licences" />
      <ScrollBody gap={2}>
        <Text color="muted">
          Houselights is built with these open-source projects.
        </Text>
        {licences.map(entry => (
          <ListRow
            key={entry.name}
            variant="flat"
            title={entry.name}
            subtitle={entry.licence}
            onPress={() => setOpenLicence(entry)}
          />
        ))}
      </ScrollBody>
      {openLicence && (
        <Sheet title={openLicence.name} onClose={() => setOpenLicence(null)}>
          <Text variant="small">{openLicence.text}</Text>
        </Sheet>
      )}
    </Screen>
  );
};
