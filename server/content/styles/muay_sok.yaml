order: 4
name: Muay Sok
nickname: The elbow fighter
description: Sharp elbows at close range.
color: '#45285C'
emphasisTags: [Elbows, Angles]
