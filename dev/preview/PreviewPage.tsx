import { useFonts } from "expo-font";
import { ScrollView, View } from "react-native";
import { FONTS } from "../../src/app/fonts";
import type { AuthService } from "../../src/services";
import { lightColors, spacing } from "../../src/theme";
import { DevPanel } from "../panel/DevPanel";
import { getProvidersUrl } from "../settings";

/** The frame shares this page's stored Auth user, so signing in here signs the app in. */
export function PreviewPage({ auth }: { auth: AuthService }) {
  useFonts(FONTS);
  return (
    <View
      style={{
        flex: 1,
        flexDirection: "row",
        justifyContent: "center",
        gap: spacing.xxl,
        padding: spacing.lg,
        backgroundColor: lightColors.border,
      }}
    >
      <iframe
        title="Tarang"
        src="/?app"
        style={{ width: 390, maxHeight: 844, border: 0, borderRadius: spacing.xl }}
      />
      <ScrollView style={{ maxWidth: 360 }}>
        <DevPanel auth={auth} providersUrl={getProvidersUrl(location.hostname)} />
      </ScrollView>
    </View>
  );
}
