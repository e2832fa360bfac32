import type {FC} from 'react';
import {version} from '../../../app.json';
import {HOUSE_RULES} from '../../../domain/wall/moderation';
import {StackHeader} from '../../components/Header';
import {
  FileText,
  Info,
  Mail,
  MapPin,
  ShieldCheck,
} from '../../components/icons';
import {Column} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {Logo} from '../../components/Logo';
import {NumberedList} from '../../components/NumberedList';
import {Screen, ScrollBody} from '../../components/Screen';
import {SectionHeading} from '../../components/SectionHeading';
import {Text} from '../../components/Text';
import {useRuntime} from '../../context/RuntimeContext';
import {useVenue} from '../../hooks/useCatalogue';
import {useAppNavigation, type StackScreen} from '../../navigation/routes';
import {openExternalUrl} from '../shared/systemActions';

export const AboutLink: FC = () => {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Info}
      title="About"
      subtitle="Contact, house rules and privacy"
      onPress={() => navigation.navigate('About')}
    />
  );
};

export const AboutScreen: StackScreen<'About'> = ({navigation}) => {
  const {functionsUrl} = useRuntime().backend;
  const {name, address, contactEmail} = useVenue();

  return (
    <Screen>
      <StackHeader title="About" />
      <ScrollBody gap={10}>
        <Column align="center">
          <Logo size={72} />
        </Column>
        <Column gap={2}>
          <Text variant="title" align="center">
            {name}
          </Text>
          <Text variant="small" color="muted" align="center">
            Houselights version {version}
          </Text>
        </Column>
        {address ? (
          <ListRow
            icon={MapPin}
            title="Find us"
            subtitle={address}
            maxLineCount={0}
          />
        ) : null}
        {contactEmail ? (
          <ListRow
            icon={Mail}
            title="Contact"
            subtitle={contactEmail}
            onPress={() => openExternalUrl(`mailto:${contactEmail}`)}
          />
        ) : null}
        <ListRow
          icon={ShieldCheck}
          title="Privacy"
          onPress={() => openExternalUrl(`${functionsUrl}/privacyPolicy`)}
        />
        <ListRow
          icon={FileText}
          title="Licences"
          onPress={() => navigation.navigate('Licences')}
        />
        <SectionHeading title="House rules" />
        <NumberedList items={HOUSE_RULES} />
      </ScrollBody>
    </Screen>
  );
};
