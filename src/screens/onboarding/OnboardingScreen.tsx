import { type ReactNode, useEffect, useState } from "react";
import { BackHandler, Platform, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { Screen } from "@/components/ui/Screen";
import { useApplyEdits, useSettings } from "@/hooks/use-records";
import type { Settings } from "@/logic/records";
import { DURATION_MS } from "@/theme/metrics";
import { FirstContactStep } from "./FirstContactStep";
import { NameStep } from "./NameStep";
import { ProgressHeader } from "./ProgressHeader";
import { RemindersStep } from "./RemindersStep";

export function OnboardingScreen(): ReactNode {
  const settings = useSettings();
  const applyEdits = useApplyEdits();
  const [stepIndex, setStepIndex] = useState(0);

  useEffect(() => {
    if (Platform.OS !== "android" || stepIndex === 0) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  function updateSettings(fields: Partial<Settings>): void {
    applyEdits([{ type: "settings", record: { ...settings, ...fields } }]);
  }

  function showNextStep(): void {
    setStepIndex(stepIndex + 1);
  }

  function saveName(name: string): void {
    updateSettings({ display_name: name });
    showNextStep();
  }

  const steps = [
    <NameStep key="name" initialName={settings.display_name} onSubmit={saveName} />,
    <RemindersStep
      key="reminders"
      emailMode={settings.email_reminders}
      onSelectEmailMode={(emailMode) => updateSettings({ email_reminders: emailMode })}
      onContinue={showNextStep}
    />,
    <FirstContactStep
      key="first-contact"
      displayName={settings.display_name}
      onComplete={() => updateSettings({ onboarding_completed: true })}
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
