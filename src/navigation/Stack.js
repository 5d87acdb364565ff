import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDevice } from "../components/app/DeviceContext";
import { colors } from "../data/theme";
import { Collection } from "../screens/Collection";
import { linking } from "./linking";
import { ROUTES } from "./routes";
import { RouteScreen } from "./RouteScreen";
import { stackProps } from "./stackProps";

const { Navigator, Screen } = createNativeStackNavigator();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

export const Stack = ({ initialState }) => {
  const { t } = useTranslation();
  const { notifier } = useDevice();
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (ready) return notifier.onOpen(() => navigation.navigate("Reminders"));
  }, [ready, notifier, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={{ formatter: () => t("common.appName") }}
      onReady={() => setReady(true)}
    >
      <Navigator {...stackProps}>
        {Object.entries(ROUTES).map(([name, { animation }]) => (
          <Screen
            key={name}
            name={name}
            component={name === "Collection" ? Collection : RouteScreen}
            options={{ animation }}
          />
        ))}
      </Navigator>
    </NavigationContainer>
  );
};
