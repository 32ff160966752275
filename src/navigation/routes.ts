import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type RouteParams = {
  Map: undefined;
  Search: undefined;
  Shapes: undefined;
  GenerateDocument: undefined;
  DocumentProgress: { documentIds: string[] };
  Documents: undefined;
  PdfViewer: { title: string; subtitle: string; uri: string };
  PlanningDocuments: undefined;
  /** Downloads the PDF at `url`, or takes it from the cache, then shows it. */
  PlanningFile: { title: string; subtitle: string; url: string };
  Prospecting: undefined;
  SavedExports: undefined;
  ExportPreview: { exportId: string };
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

/** `popTo('Map')` returns to the home map; `navigate('Map')` would push a second one. */
export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
