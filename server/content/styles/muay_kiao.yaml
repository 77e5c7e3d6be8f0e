order: 8
name: Muay Kiao
nickname: The mover
description: Circles, feints and is hard to hit.
color: '#0F5263'
emphasisTags: [Evasion, Feints]
