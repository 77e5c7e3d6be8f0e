order: 7
name: Muay Lak
nickname: The pillar
description: Stands firm, blocks and answers hard.
color: '#343A46'
emphasisTags: [Blocks, Counters]
