import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';
import { withScreenBoundary } from '@/components/ScreenBoundary';
import { SheetHost } from '@/components/Sheet';
import { CompanyContext } from '@/context/CompanyContext';
import { findCompany } from '@/database/company';
import { FirstRunScreen } from '@/features/first-run/FirstRunScreen';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useCrewMode } from '@/store/crewMode';
import { useColors } from '@/theme/useTheme';
import type { RootRoutes } from '@/types/routes';
import { linking } from './linking';
import { MainTabs } from './MainTabs';
import { ownerScreens } from './screens';

const Stack = createStackNavigator<RootRoutes>();

// Without the flex, a browser lets each screen grow, and its lists mount every row.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

export function RootNavigator() {
  const { t } = useTranslation();
  const colors = useColors();
  const isOwner = !useCrewMode().on;
  const company = useLiveQuery(['company'], findCompany);
  if (company === undefined) return null;

  return (
    <CompanyContext value={company}>
      <NavigationContainer
        linking={linking}
        theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }}
        documentTitle={{ formatter: () => t('common.appName') }}
      >
        <SheetHost>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={withScreenBoundary}>
            {company ? (
              <Stack.Screen name="Main" component={MainTabs} />
            ) : (
              <Stack.Screen name="FirstRun" component={FirstRunScreen} />
            )}
            {/* In Crew mode these screens do not exist, so no link or back button can reach one. */}
            {company &&
              isOwner &&
              ownerScreens.map(([name, screen]) => (
                <Stack.Screen key={name} name={name} component={screen} />
              ))}
          </Stack.Navigator>
        </SheetHost>
      </NavigationContainer>
    </CompanyContext>
  );
}
