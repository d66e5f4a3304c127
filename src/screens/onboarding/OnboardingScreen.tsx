import { type ReactNode, useEffect, useState } from "react";
import { BackHandler, Platform, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { Screen } from "@/components/ui/Screen";
import { useSettings } from "@/hooks/use-records";
import { useSaveSettings } from "@/hooks/use-save-settings";
import { DURATION_MS } from "@/theme/metrics";
import { FirstContactStep } from "./FirstContactStep";
import { NameStep } from "./NameStep";
import { ProgressHeader } from "./ProgressHeader";
import { RemindersStep } from "./RemindersStep";

export function OnboardingScreen(): ReactNode {
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const [stepIndex, setStepIndex] = useState(0);

  useEffect(() => {
    if (Platform.OS !== "android" || stepIndex === 0) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  function showNextStep(): void {
    setStepIndex(stepIndex + 1);
  }

  function saveName(name: string): void {
    saveSettings({ display_name: name });
    showNextStep();
  }

  const steps = [
    <NameStep key="name" initialName={settings.display_name} onSubmit={saveName} />,
    <RemindersStep key="reminders" onContinue={showNextStep} />,
    <FirstContactStep
      key="first-contact"
      displayName={settings.display_name}
      onComplete={() => saveSettings({ onboarding_completed: true })}
    />,
  ];

  return (
    <Screen>
      <ProgressHeader
        stepIndex={stepIndex}
        stepCount={steps.length}
        onBack={() => setStepIndex(stepIndex - 1)}
      />
      <Animated.View
        key={stepIndex}
        entering={FadeIn.duration(DURATION_MS.long)}
        style={styles.step}
      >
        {steps[stepIndex]}
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
});
