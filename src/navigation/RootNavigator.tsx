import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { AboutScreen } from '../screens/AboutScreen';
import { DocumentProgressScreen } from '../screens/DocumentProgressScreen';
import { DocumentsScreen } from '../screens/DocumentsScreen';
import { ExportPreviewScreen } from '../screens/ExportPreviewScreen';
import { GenerateDocumentScreen } from '../screens/GenerateDocumentScreen';
import { MapScreen } from '../screens/MapScreen';
import { PdfViewerScreen } from '../screens/PdfViewerScreen';
import { PlanningDocumentsScreen } from '../screens/PlanningDocumentsScreen';
import { PlanningFileScreen } from '../screens/PlanningFileScreen';
import { ProspectingScreen } from '../screens/ProspectingScreen';
import { SavedExportsScreen } from '../screens/SavedExportsScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ShapesScreen } from '../screens/ShapesScreen';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

/**
 * On Android an opaque screen detaches the map below it, which then comes back with stale
 * features. A transparent modal keeps it attached; each screen paints its own background.
 */
const ABOVE_MAP_OPTIONS = Platform.select<NativeStackNavigationOptions>({
  android: { presentation: 'transparentModal', animation: 'slide_from_right' },
});

export function RootNavigator(): ReactNode {
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Map" component={MapScreen} />
        <Stack.Group screenOptions={ABOVE_MAP_OPTIONS}>
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Shapes" component={ShapesScreen} />
          <Stack.Screen name="GenerateDocument" component={GenerateDocumentScreen} />
          <Stack.Screen name="DocumentProgress" component={DocumentProgressScreen} />
          <Stack.Screen name="Documents" component={DocumentsScreen} />
          <Stack.Screen name="PdfViewer" component={PdfViewerScreen} />
          <Stack.Screen name="PlanningDocuments" component={PlanningDocumentsScreen} />
          <Stack.Screen name="PlanningFile" component={PlanningFileScreen} />
          <Stack.Screen name="Prospecting" component={ProspectingScreen} />
          <Stack.Screen name="SavedExports" component={SavedExportsScreen} />
          <Stack.Screen name="ExportPreview" component={ExportPreviewScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
