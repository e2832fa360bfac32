import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useEffect, useState, type FC} from 'react';
import type {NotificationTarget} from '../../domain/push/types';
import {useColors, useIsDark} from '../components/theme';
import {useRuntime} from '../context/RuntimeContext';
import {combineSubscriptions} from '../utils/combineSubscriptions';
import {LINKING} from './linking';
import {RootStack} from './RootStack';
import type {StackParams} from './routes';

const HOME_STATE = {routes: [{name: 'Tabs'}]};

interface AppNavigatorProps {
  /** After a crash, the link that launched the app may be what caused it. */
  ignoresLaunchLink: boolean;
}

export const AppNavigator: FC<AppNavigatorProps> = ({ignoresLaunchLink}) => {
  const {notifications, push} = useRuntime();
  const navigation = useNavigationContainerRef<StackParams>();
  const [isReady, setIsReady] = useState(false);
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: {...baseTheme.colors, background: useColors().ground},
  };

  useEffect(() => {
    const openTarget = (target: NotificationTarget) => {
      if (target.type === 'event') {
        navigation.navigate('EventDetail', {eventId: target.id});
      } else if (target.type === 'announcement') {
        navigation.navigate('Announcement', {announcementId: target.id});
      } else {
        navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Me'}));
      }
    };
    const sources = isReady ? [notifications, ...(push ? [push] : [])] : [];
    return combineSubscriptions(
      ...sources.map(source => source.subscribeToTaps(openTarget)),
    );
  }, [isReady, navigation, notifications, push]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={LINKING}
      initialState={ignoresLaunchLink ? HOME_STATE : undefined}
      onReady={() => setIsReady(true)}>
      <RootStack />
    </NavigationContainer>
  );
};
