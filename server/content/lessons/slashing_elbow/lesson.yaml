order: 18
title: Slashing elbow
thaiName: Sok Ti
category: elbow
difficulty: 3
requiredXp: 1000
baseXp: 250
styleWeights: { muay_sok: 1.5 }
cameraSide: lead
introduction: The rear elbow, lifted over their guard and sliced down across the brow.
steps:
  - Lift your rear elbow above your shoulder, with the arm folded tight.
  - Roll the shoulder over and cut down at an angle.
  - Keep your lead hand on your forehead.
  - Come straight back to your guard.
technique:
  noun: strike
  pluralNoun: strikes
  actions:
    - { kind: downward_elbow, side: rear }
criteria:
  - id: elbow_height
    title: Elbow starts high
    description: The elbow climbs above your shoulder, over their guard.
    category: extension
    weight: 1
    passThreshold: 60
    measurement: { metric: elbow_height, limb: strike, phase: peak, statistic: max }
    range:
      low: { faulty: -0.05, good: 0.25, ideal: 0.42 }
    wording:
      target: Elbow height
      good: Your elbow came in over the top
      notVisible: We couldn’t see that arm clearly. Film in good light, with your chest turned a little towards the phone.
      low:
        slight: Your elbow started a little low
        clear: Your elbow came in flat
        severe: Your elbow stayed below your shoulder
        tip: Lift it over their guard. Raise the elbow to the height of your ear before you cut.

  - id: downward_cut
    title: Cuts downward
    description: From the top, the point slices down across the target.
    category: extension
    weight: 1.5
    passThreshold: 60
    measurement: { metric: elbow_descent, limb: strike, phase: follow_through, statistic: max }
    range:
      low: { faulty: 0, good: 0.2, ideal: 0.5 }
    wording:
      target: Cut down to here
      good: Your elbow sliced down through the target
      notVisible: We couldn’t see that arm clearly. Film in good light, with your chest turned a little towards the phone.
      low:
        slight: Your cut was a little shallow
        clear: Your elbow barely cut downward
        severe: Your elbow stayed up with no cut
        tip: Slice down. Draw a line from their eyebrow to the opposite side of their chin.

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
    description: The rear shoulder rolls over behind the cut.
    category: rotation
    weight: 1
    passThreshold: 60
    measurement: { metric: shoulder_rotation_ratio, limb: strike, phase: follow_through, statistic: max }
    range:
      low: { faulty: 0.1, good: 0.4, ideal: 0.95 }
    wording:
      target: Shoulder through
      good: Your rear shoulder turned through
      notVisible: We couldn’t see your upper body clearly. Film side-on in good light.
      low:
        slight: Your rear shoulder stopped a little short of a full turn
        clear: Your rear shoulder turned only part of the way
        severe: Your shoulders stayed still and the elbow was all arm
        tip: Roll your shoulder over. Turn your rear hip in and let your weight drop through the cut.

  - id: guard
    title: Lead hand covers
    description: The lead hand stays on your forehead, because you are in elbow range too.
    category: guard
    weight: 1
    passThreshold: 60
    measurement: { metric: wrist_drop, limb: guard, phase: peak }
    range:
      high: { ideal: 0.05, good: 0.3, faulty: 0.9 }
    wording:
      target: Guard height
      good: Your lead hand stayed high
      notVisible: We couldn’t see your lead hand. Film with your lead side nearest the phone.
      high:
        slight: Your lead hand sat a little low
        clear: Your lead hand dropped to chest height
        severe: Your lead hand fell below your chest
        tip: Keep your lead hand up. Touch your forehead with it as the elbow goes in. Try five slow ones.

  - id: retraction
    title: Quick return
    description: The arm goes straight back to your guard.
    category: recovery
    weight: 1
    passThreshold: 60
    measurement: { metric: retraction_time_ms }
    range:
      high: { ideal: 350, good: 750, faulty: 1200 }
    wording:
      target: On the way back
      good: Your arm came straight back
      notVisible: We couldn’t see you come back. Stay in frame and keep filming for two seconds after your last rep.
      high:
        slight: Your arm was a little slow coming back
        clear: Your elbow hung out after the strike
        severe: You left your elbow out for over a second
        tip: Cut, then cover. Count “one” for the strike and “two” for the guard, with no gap between them.
