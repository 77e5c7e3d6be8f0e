order: 17
title: Upward elbow
thaiName: Sok Ngat
category: elbow
difficulty: 2
requiredXp: 250
baseXp: 150
styleWeights: { muay_sok: 1.5 }
cameraSide: rear
introduction: The lead elbow, rising through the middle of their guard to the chin.
steps:
  - From your guard, brush your lead hand back past your ear.
  - Lift the point of the elbow up the centre line.
  - Bring your lead shoulder in behind it.
  - Drop straight back to your guard.
technique:
  noun: strike
  pluralNoun: strikes
  actions:
    - { kind: elbow, side: lead }
criteria:
  - id: elbow_height
    title: Elbow rises high
    description: The point rises to chin height or above.
    category: extension
    weight: 1.5
    passThreshold: 60
    measurement: { metric: elbow_height, limb: strike, phase: peak, statistic: max }
    range:
      low: { faulty: 0, good: 0.24, ideal: 0.42 }
    wording:
      target: Elbow height
      good: Your elbow rose to chin height
      notVisible: We couldn’t see that arm clearly. Film in good light, with your chest turned a little towards the phone.
      low:
        slight: Your elbow stopped just under chin height
        clear: Your elbow stopped at shoulder height
        severe: Your elbow stayed below your shoulder
        tip: Lift the point higher. Brush your hair back with that hand and the elbow will follow.

  - id: arm_fold
    title: Arm folded tight
    description: The hand stays near your shoulder, so the point of the elbow lands.
    category: extension
    weight: 1
    passThreshold: 60
    measurement: { metric: wrist_shoulder_distance, limb: strike, phase: peak, statistic: min }
    range:
      high: { ideal: 0.2, good: 0.5, faulty: 0.8 }
    wording:
      target: Hand tucked in
      good: Your arm stayed folded tight
      notVisible: We couldn’t see that arm clearly. Film in good light, with your chest turned a little towards the phone.
      high:
        slight: Your arm opened a little
        clear: Your arm opened and led with the forearm
        severe: Your arm swung wide open
        tip: Fold the arm tight. Keep your hand loose and close to your shoulder, and hit with the point.

  - id: shoulder_turn
    title: Shoulder turns in
    description: The lead shoulder comes in behind the elbow.
    category: rotation
    weight: 1
    passThreshold: 60
    measurement: { metric: shoulder_rotation_ratio, limb: strike, phase: peak, statistic: max }
    range:
      low: { faulty: -0.05, good: 0.15, ideal: 0.45 }
    wording:
      target: Shoulder through
      good: Your lead shoulder turned through
      notVisible: We couldn’t see your upper body clearly. Film side-on in good light.
      low:
        slight: Your lead shoulder stopped a little short of a full turn
        clear: Your lead shoulder turned only part of the way
        severe: Your shoulders stayed still and the elbow was all arm
        tip: Bring the shoulder in behind it. Turn your lead hip a little as the elbow rises.

  - id: guard
    title: Rear hand covers
    description: The rear hand stays on your forehead, because you are in elbow range too.
    category: guard
    weight: 1
    passThreshold: 60
    measurement: { metric: wrist_drop, limb: guard, phase: peak }
    range:
      high: { ideal: 0.05, good: 0.3, faulty: 0.9 }
    wording:
      target: Guard height
      good: Your rear hand stayed high
      notVisible: We couldn’t see your rear hand. Film with your rear side nearest the phone.
      high:
        slight: Your rear hand sat a little low
        clear: Your rear hand dropped to chest height
        severe: Your rear hand fell below your chest
        tip: Keep your rear hand up. Touch your forehead with it as the elbow goes in. Try five slow ones.

  - id: retraction
    title: Quick return
    description: The arm goes straight back to your guard.
    category: recovery
    weight: 1
    passThreshold: 60
    measurement: { metric: retraction_time_ms }
    range:
      high: { ideal: 300, good: 750, faulty: 1200 }
    wording:
      target: On the way back
      good: Your arm came straight back
      notVisible: We couldn’t see you come back. Stay in frame and keep filming for two seconds after your last rep.
      high:
        slight: Your arm was a little slow coming back
        clear: Your elbow hung out after the strike
        severe: You left your elbow out for over a second
        tip: Cut, then cover. Count “one” for the strike and “two” for the guard, with no gap between them.
