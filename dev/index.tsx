import { registerRootComponent } from "expo";
import { Platform } from "react-native";

// Several native modules throw when a browser imports them, so only one root is loaded.
registerRootComponent(
  Platform.OS === "web"
    ? require("./preview/PreviewApp").PreviewApp
    : require("./PhoneApp").PhoneApp,
);
