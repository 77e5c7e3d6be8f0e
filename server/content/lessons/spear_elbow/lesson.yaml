order: 19
title: Spear elbow
thaiName: Sok Phung
category: elbow
difficulty: 4
requiredXp: 1750
baseXp: 400
styleWeights: { muay_sok: 1.5, muay_bouk: 1.5 }
cameraSide: rear
introduction: Point the lead elbow and step in behind it. It meets anyone who rushes you.
steps:
  - Lift your lead elbow to point at their face, with that hand by your ear.
  - Push off your rear foot and step in behind the point.
  - Keep your head behind the elbow and your rear hand high.
  - Bring your rear foot up into your stance.
technique:
  noun: strike
  pluralNoun: strikes
  actions:
    - { kind: elbow, side: lead }
criteria:
  - id: step_in
    title: Step in behind it
    description: Your whole body carries the elbow forward.
    category: extension
    weight: 1.5
    passThreshold: 60
    measurement: { metric: hip_advance, phase: peak, statistic: max }
    range:
      low: { faulty: 0.05, good: 0.3, ideal: 0.6 }
    wording:
      target: Step in to here
      good: You stepped in behind the elbow
      notVisible: We couldn’t see your hips clearly. Film side-on in good light, in close-fitting clothes.
      low:
        slight: Your step was a little short
        clear: You reached with hardly any step
        severe: You stayed on the spot
        tip: Step in behind the point. Fix the elbow in place and let your legs deliver it.

  - id: elbow_height
    title: Point aims high
    description: The point of the elbow aims at the face.
    category: extension
    weight: 1
    passThreshold: 60
    measurement: { metric: elbow_height, limb: strike, phase: peak, statistic: max }
    range:
      low: { faulty: -0.25, good: 0, ideal: 0.14 }
    wording:
      target: Elbow height
      good: Your elbow pointed at the face
      notVisible: We couldn’t see that arm clearly. Film in good light, with your chest turned a little towards the phone.
      low:
        slight: Your elbow aimed a little low
        clear: Your elbow aimed at the chest
        severe: Your elbow pointed at the floor
        tip: Aim it at the face. Put your lead hand behind your ear and look along the elbow.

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

  - id: posture
    title: Head stays behind
    description: The elbow arrives first, with your head behind it.
    category: balance
    weight: 1
    passThreshold: 60
    measurement: { metric: torso_lean_angle, phase: peak }
    range:
      low: { faulty: -20, good: -5, ideal: 3 }
      high: { ideal: 9, good: 20, faulty: 38 }
    wording:
      target: Upright
      good: Your head stayed behind the elbow
      notVisible: We couldn’t see your upper body clearly. Film side-on in good light.
      low:
        slight: You leaned back a little
        clear: You leaned away from the strike
        severe: You tipped a long way back
        tip: Stay over your hips. Tuck your chin and keep your weight between both feet.
      high:
        slight: Your head drifted forward a little
        clear: Your head went in ahead of your hips
        severe: You folded forward at the waist
        tip: Get close with your feet. Elbows are short, so step into range and keep your head over your hips.

  - id: stance
    title: Rear foot follows
    description: The rear foot comes with you, so you finish in your stance.
    category: stance
    weight: 1
    passThreshold: 60
    measurement: { metric: stance_width, phase: landing }
    range:
      low: { faulty: 0.05, good: 0.2, ideal: 0.48 }
      high: { ideal: 0.6, good: 0.8, faulty: 1.05 }
    wording:
      target: Stance length
      good: You finished with your feet a good step apart
      notVisible: We couldn’t see you settle. Stay in frame and keep filming for two seconds after your last rep.
      low:
        slight: You finished with your feet a little close
        clear: You finished with your feet almost side by side
        severe: You finished with your feet side by side
        tip: Keep your stance as you move. Let the rear foot travel only as far as the lead foot stepped.
      high:
        slight: You finished in a slightly long stance
        clear: You left your rear foot behind
        severe: You finished in a lunge
        tip: Bring your rear foot with you. Move it as far as your lead foot stepped.
