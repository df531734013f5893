import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

// On the web the library's stack and tabs add only headers and a bar, which the app draws itself,
// and they take covered screens out of the layout, which loses a list's place. These keep its routers.

function navigatorWith(router) {
  return createNavigatorFactory(function Navigator({ tabBar, ...options }) {
    const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(router, options);
    return (
      <NavigationContent>
        <View style={styles.screens}>
          {state.routes.map(({ key }, index) => (
            <View
              key={key}
              dataSet={{ covered: index !== state.index }}
              style={[StyleSheet.absoluteFill, index !== state.index && styles.covered]}
            >
              {descriptors[key].render()}
            </View>
          ))}
        </View>
        {tabBar?.({ state, navigation })}
      </NavigationContent>
    );
  });
}

export const createStack = navigatorWith(StackRouter);
export const createTabs = navigatorWith(TabRouter);

const styles = StyleSheet.create({
  screens: { flex: 1 },
  // Also out of reach of keys and screen readers.
  covered: { visibility: "hidden" },
});
