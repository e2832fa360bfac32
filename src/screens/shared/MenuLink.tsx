import type {FC} from 'react';
import {Martini} from '../../components/icons';
import {ListRow} from '../../components/ListRow';
import {useAppNavigation} from '../../navigation/routes';

export const MenuLink: FC = () => {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Martini}
      title="Drinks and bites"
      subtitle="See tonight’s menu"
      onPress={() => navigation.navigate('Menu')}
    />
  );
};
