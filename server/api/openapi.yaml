openapi: 3.0.3
info:
  title: Mongkon API
  version: 1.0.0
  description: |
    Accounts, lessons, submissions and fighter profiles. Every URL in a response is absolute.
    Operations tagged `stream` carry bytes or WebSocket messages and have hand-written handlers.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [operations]
      security: []
      responses:
        '200':
          description: PostgreSQL and Redis answer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }

  /auth/register:
    post:
      operationId: register
      tags: [account]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RegisterRequest' }
      responses:
        '201': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: login
      tags: [account]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoginRequest' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/providers:
    get:
      operationId: listIdentityProviders
      tags: [account]
      security: []
      responses:
        '200':
          description: The configured social login providers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IdentityProviderList' }
        default: { $ref: '#/components/responses/Error' }
  /auth/social:
    post:
      operationId: loginWithIdentityToken
      tags: [account]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SocialLoginRequest' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshSession
      description: Extends the session and returns a token with the new expiry. The old token stays valid until its own.
      tags: [account]
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: logout
      tags: [account]
      responses:
        '204': { description: Every token of the session is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags: [account]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '204': { description: The same answer for a known and an unknown address. }
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      description: Sets the password, revokes every earlier session and starts a new one.
      tags: [account]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /account:
    delete:
      operationId: deleteAccount
      tags: [account]
      responses:
        '204': { description: The account is locked and its removal is queued. }
        default: { $ref: '#/components/responses/Error' }

  /profile:
    get:
      operationId: getProfile
      tags: [profile]
      responses:
        '200': { $ref: '#/components/responses/UserProfile' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateProfile
      tags: [profile]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileUpdate' }
      responses:
        '200': { $ref: '#/components/responses/UserProfile' }
        default: { $ref: '#/components/responses/Error' }
  /profile/stats:
    get:
      operationId: getProfileStats
      tags: [profile]
      responses:
        '200':
          description: The figures of Home and Profile. The size does not grow with the result count.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProfileStats' }
        default: { $ref: '#/components/responses/Error' }
  /profile/categories/{category}:
    get:
      operationId: getCategoryStats
      tags: [profile]
      parameters:
        - name: category
          in: path
          required: true
          schema: { $ref: '#/components/schemas/CriterionCategory' }
      responses:
        '200':
          description: The details of one criterion category.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CategoryStats' }
        default: { $ref: '#/components/responses/Error' }

  /styles:
    get:
      operationId: listStyles
      tags: [catalog]
      responses:
        '200':
          description: Every fighter style, by `order`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FighterStyleList' }
        default: { $ref: '#/components/responses/Error' }
  /lessons:
    get:
      operationId: listLessons
      tags: [catalog]
      responses:
        '200':
          description: Every lesson in catalogue order, with the user's status and progress.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LessonList' }
        default: { $ref: '#/components/responses/Error' }
  /lessons/{id}:
    get:
      operationId: getLesson
      tags: [catalog]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: One lesson with its criteria.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LessonDetail' }
        default: { $ref: '#/components/responses/Error' }

  /submissions:
    get:
      operationId: listSubmissions
      tags: [submission]
      parameters:
        - { name: lessonId, in: query, schema: { type: string } }
        - { name: verdict, in: query, schema: { $ref: '#/components/schemas/Verdict' } }
        - { name: cursor, in: query, schema: { type: string } }
      responses:
        '200':
          description: One page of the user's submissions, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubmissionList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createSubmission
      description: A repeated `id` returns the existing submission, or `submission_deleted` after a delete.
      tags: [submission]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SubmissionRequest' }
      responses:
        '201': { $ref: '#/components/responses/Submission' }
        default: { $ref: '#/components/responses/Error' }
  /submissions/{id}:
    parameters:
      - $ref: '#/components/parameters/SubmissionId'
    get:
      operationId: getSubmission
      tags: [submission]
      responses:
        '200': { $ref: '#/components/responses/Submission' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteSubmission
      tags: [submission]
      responses:
        '204': { description: The files and the result are removed. XP and progress stay. }
        default: { $ref: '#/components/responses/Error' }
  /submissions/{id}/cancel:
    parameters:
      - $ref: '#/components/parameters/SubmissionId'
    post:
      operationId: cancelSubmission
      tags: [submission]
      responses:
        '200': { $ref: '#/components/responses/Submission' }
        default: { $ref: '#/components/responses/Error' }
  /submissions/{id}/retry:
    parameters:
      - $ref: '#/components/parameters/SubmissionId'
    post:
      operationId: retrySubmission
      description: Moves a failed submission to `queued` when the server holds its clip, otherwise to `uploading`.
      tags: [submission]
      responses:
        '200': { $ref: '#/components/responses/Submission' }
        default: { $ref: '#/components/responses/Error' }
  /submissions/{id}/pose-track:
    parameters:
      - $ref: '#/components/parameters/SubmissionId'
    get:
      operationId: getPoseTrack
      tags: [submission]
      responses:
        '200':
          description: The tracked landmarks of an analysed clip.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PoseTrack' }
        default: { $ref: '#/components/responses/Error' }

  /uploads/{id}:
    description: A submission's `uploadUrl`. It speaks tus 1.0.0, without extensions.
    parameters:
      - $ref: '#/components/parameters/SubmissionId'
    head:
      operationId: getUploadOffset
      tags: [stream]
      responses:
        '200': { description: The `Upload-Offset` header holds the stored byte count. }
    patch:
      operationId: appendUpload
      tags: [stream]
      responses:
        '204': { description: The body was stored at `Upload-Offset`. }
    put:
      operationId: putUpload
      description: The same as PATCH, at offset 0 when `Upload-Offset` is absent.
      tags: [stream]
      responses:
        '204': { description: The body was stored. }
  /events:
    get:
      operationId: streamEvents
      description: |
        A WebSocket. The client's first message is an EventsAuthentication. The server answers with a `ready`
        ServerEvent and then sends one for each change, or closes with code 4401 for an invalid token.
      tags: [stream]
      security: []
      responses:
        '101': { description: The connection is upgraded. }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    SubmissionId: { name: id, in: path, required: true, schema: { type: string, format: uuid } }

  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Session:
      description: A session token and its user's profile.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Session' }
    UserProfile:
      description: The user's profile.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/UserProfile' }
    Submission:
      description: The submission in its current state.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Submission' }

  schemas:
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: For developers. The app words its own message from `code`. }
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - unauthenticated
        - wrong_credentials
        - email_taken
        - invalid_reset_code
        - not_found
        - lesson_locked
        - invalid_state
        - submission_deleted
        - clip_too_short
        - clip_too_long
        - clip_too_large
        - rate_limited
        - unavailable
        - internal

    Stance: { type: string, enum: [orthodox, southpaw] }
    Facing: { type: string, enum: [left, right], description: The direction of the target in the frame. }
    Verdict: { type: string, enum: [pass, fail] }
    LessonCategory: { type: string, enum: [punch, kick, knee, elbow, defence] }
    LessonStatus: { type: string, enum: [locked, available, passed] }
    CameraSide: { type: string, enum: [lead, rear], description: The side of the body to turn to the phone. }
    CriterionCategory: { type: string, enum: [stance, guard, rotation, balance, extension, recovery] }
    SubmissionSource: { type: string, enum: [record, upload] }
    SubmissionStatus:
      type: string
      description: A `draft` exists only on the phone.
      enum: [draft, uploading, queued, analysing, done, failed, cancelled]
    SubmissionErrorCode:
      type: string
      enum:
        - no_pose
        - technique_not_detected
        - clip_too_short
        - clip_too_long
        - clip_too_large
        - unsupported_video
        - upload_failed
        - analysis_failed

    RegisterRequest:
      type: object
      required: [email, password]
      properties:
        email: { type: string, maxLength: 254 }
        password: { type: string, minLength: 8, description: At most 72 bytes. }
        displayName: { type: string, maxLength: 40 }
    LoginRequest:
      type: object
      required: [email, password]
      properties:
        email: { type: string, maxLength: 254 }
        password: { type: string }
    SocialLoginRequest:
      type: object
      required: [providerId, idToken, nonce]
      properties:
        providerId: { type: string }
        idToken: { type: string }
        nonce: { type: string, minLength: 1 }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
    PasswordResetConfirmation:
      type: object
      required: [email, code, password]
      properties:
        email: { type: string, maxLength: 254 }
        code: { type: string, description: The six digits from the e-mail. }
        password: { type: string, minLength: 8, description: At most 72 bytes. }
    IdentityProvider:
      type: object
      required: [id, name, issuer, clientIds]
      properties:
        id: { type: string }
        name: { type: string, example: Google }
        issuer: { type: string, description: The base URL for OIDC discovery. }
        clientIds:
          type: object
          description: OAuth client id by platform (`ios`, `android`, `web`).
          additionalProperties: { type: string }
    IdentityProviderList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/IdentityProvider' } }
        nextCursor: { type: string, nullable: true }
    Session:
      type: object
      required: [token, profile]
      properties:
        token: { type: string }
        profile: { $ref: '#/components/schemas/UserProfile' }

    UserProfile:
      type: object
      required:
        - id
        - authSubject
        - email
        - displayName
        - styleId
        - stance
        - timeZone
        - totalXp
        - level
        - levelStartXp
        - nextLevelXp
        - rank
        - passedLessonCount
        - lessonCount
        - streakWeeks
        - recommendedLessonId
        - recommendationReason
        - createdAt
      properties:
        id: { type: string, format: uuid }
        authSubject: { type: string }
        email: { type: string, nullable: true }
        displayName: { type: string }
        styleId: { type: string, nullable: true }
        stance: { $ref: '#/components/schemas/Stance' }
        timeZone: { type: string, example: Europe/London }
        totalXp: { type: integer }
        level: { type: integer }
        levelStartXp: { type: integer, description: The total XP at which `level` starts. }
        nextLevelXp: { type: integer, description: The total XP at which the next level starts. }
        rank: { $ref: '#/components/schemas/Rank' }
        passedLessonCount: { type: integer }
        lessonCount: { type: integer }
        streakWeeks: { type: integer }
        recommendedLessonId: { type: string, nullable: true }
        recommendationReason: { type: string, nullable: true, example: Your style’s main weapon. }
        createdAt: { type: string, format: date-time }
    ProfileUpdate:
      type: object
      properties:
        styleId: { type: string }
        displayName: { type: string, minLength: 1, maxLength: 40 }
        stance: { $ref: '#/components/schemas/Stance' }
        timeZone: { type: string, description: An IANA time zone name. }
    Rank:
      type: object
      description: An armband rank.
      required: [id, name, description, color, minLevel, minXp]
      properties:
        id: { type: string }
        name: { type: string, example: Yellow armband }
        description: { type: string }
        color: { type: string, example: '#F5B83D' }
        minLevel: { type: integer }
        minXp: { type: integer }
    LevelProgress:
      type: object
      required: [totalXp, level, levelStartXp, nextLevelXp]
      properties:
        totalXp: { type: integer }
        level: { type: integer }
        levelStartXp: { type: integer }
        nextLevelXp: { type: integer }

    ProfileStats:
      type: object
      required:
        - resultCount
        - categories
        - strengths
        - weaknesses
        - weakestCriteria
        - trends
        - weapons
        - stylePathLessonIds
        - today
        - trainingDays
        - trainingDayCount
        - milestones
        - ranks
      properties:
        resultCount: { type: integer }
        categories:
          type: array
          description: All six categories.
          items: { $ref: '#/components/schemas/CategoryProgress' }
        strengths: { type: array, items: { $ref: '#/components/schemas/CategoryAverage' } }
        weaknesses: { type: array, items: { $ref: '#/components/schemas/CategoryAverage' } }
        weakestCriteria: { type: array, items: { $ref: '#/components/schemas/CriterionAverage' } }
        trends:
          type: array
          description: One for each category and period.
          items: { $ref: '#/components/schemas/Trend' }
        weapons: { type: array, items: { $ref: '#/components/schemas/WeaponMastery' } }
        stylePathLessonIds:
          type: array
          description: The lessons that the user's style weights above 1.0, in unlock order.
          items: { type: string }
        today: { type: string, format: date, description: In the user's time zone. }
        trainingDays:
          type: array
          description: The days with a verdict in this week and the 11 before it. Weeks start on Monday.
          items: { $ref: '#/components/schemas/TrainingDay' }
        trainingDayCount: { type: integer, description: Over all time. }
        milestones: { type: array, items: { $ref: '#/components/schemas/Milestone' } }
        ranks: { type: array, description: The whole ladder., items: { $ref: '#/components/schemas/Rank' } }
    CategoryProgress:
      type: object
      required: [category, averageScore, startingScore]
      properties:
        category: { $ref: '#/components/schemas/CriterionCategory' }
        averageScore: { type: integer, nullable: true, description: Over the last 20 results. }
        startingScore:
          type: integer
          nullable: true
          description: Over the category's first results. Null until a later result exists to compare with.
    CategoryAverage:
      type: object
      required: [category, averageScore]
      properties:
        category: { $ref: '#/components/schemas/CriterionCategory' }
        averageScore: { type: integer }
    CriterionAverage:
      type: object
      required: [criterionId, title, category, lessonId, lessonTitle, averageScore]
      properties:
        criterionId: { type: string }
        title: { type: string }
        category: { $ref: '#/components/schemas/CriterionCategory' }
        lessonId: { type: string }
        lessonTitle: { type: string }
        averageScore: { type: integer }
    TrendPeriod: { type: string, enum: [four_weeks, three_months, all_time] }
    Trend:
      type: object
      required: [category, period, points, change]
      properties:
        category: { $ref: '#/components/schemas/CriterionCategory' }
        period: { $ref: '#/components/schemas/TrendPeriod' }
        points: { type: array, maxItems: 30, items: { $ref: '#/components/schemas/TrendPoint' } }
        change:
          type: integer
          nullable: true
          description: |
            The mean of the period's last results minus that of its first, up to five each.
            Null with fewer than two results.
    TrendPoint:
      type: object
      description: The mean of `resultCount` consecutive results. `submissionId` and `time` are the latest one's.
      required: [time, score, resultCount, submissionId]
      properties:
        time: { type: string, format: date-time }
        score: { type: integer }
        resultCount: { type: integer }
        submissionId: { type: string, format: uuid }
    WeaponMastery:
      type: object
      required: [category, passedCount, lessonCount]
      properties:
        category: { $ref: '#/components/schemas/LessonCategory' }
        passedCount: { type: integer }
        lessonCount: { type: integer }
    TrainingDay:
      type: object
      required: [date, verdictCount]
      properties:
        date: { type: string, format: date }
        verdictCount: { type: integer }
    MilestoneId:
      type: string
      enum:
        - first_verdict
        - first_pass
        - score_90
        - pass_after_three_fails
        - improve_by_15
        - five_passes_in_a_row
        - ten_solid_guards
        - weakness_to_strength
        - every_weapon
        - weapon_mastered
        - style_path_complete
        - four_week_streak
    Milestone:
      type: object
      required: [id, title, description, progress, target, earnedAt]
      properties:
        id: { $ref: '#/components/schemas/MilestoneId' }
        title: { type: string }
        description: { type: string }
        progress: { type: integer }
        target: { type: integer }
        earnedAt: { type: string, format: date-time, nullable: true }
    CategoryStats:
      type: object
      required: [category, criteria, bestClip, latestClip, lessonIds]
      properties:
        category: { $ref: '#/components/schemas/CriterionCategory' }
        criteria:
          type: array
          description: Lowest average first.
          items: { $ref: '#/components/schemas/CriterionAverage' }
        bestClip: { nullable: true, allOf: [{ $ref: '#/components/schemas/CategoryClip' }] }
        latestClip: { nullable: true, allOf: [{ $ref: '#/components/schemas/CategoryClip' }] }
        lessonIds: { type: array, description: The lessons that train the category., items: { type: string } }
    CategoryClip:
      type: object
      required: [submissionId, lessonTitle, score, comment, thumbnailUrl, createdAt]
      properties:
        submissionId: { type: string, format: uuid }
        lessonTitle: { type: string }
        score: { type: integer, description: The clip's score in the category. }
        comment: { type: string, description: On the clip's lowest criterion of the category. }
        thumbnailUrl: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }

    FighterStyle:
      type: object
      required: [id, name, nickname, description, imageUrl, color, emphasisTags, order]
      properties:
        id: { type: string }
        name: { type: string, example: Muay Tae }
        nickname: { type: string, example: The kicker }
        description: { type: string }
        imageUrl: { type: string, description: A cut-out on a transparent background. }
        color: { type: string, description: The backdrop of the image., example: '#1F3F66' }
        emphasisTags: { type: array, items: { type: string } }
        order: { type: integer }
    FighterStyleList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FighterStyle' } }
        nextCursor: { type: string, nullable: true }
    Lesson:
      type: object
      required:
        - id
        - title
        - thaiName
        - category
        - difficulty
        - videoUrl
        - posterUrl
        - figureUrl
        - requiredXp
        - baseXp
        - styleWeights
        - styleWeight
        - maxXp
        - cameraSide
        - status
        - progress
      properties:
        id: { type: string }
        title: { type: string }
        thaiName: { type: string, nullable: true }
        category: { $ref: '#/components/schemas/LessonCategory' }
        difficulty: { type: integer, minimum: 1, maximum: 5 }
        videoUrl: { type: string }
        posterUrl: { type: string, description: A square still. }
        figureUrl: { type: string, description: A cut-out on a transparent background. }
        requiredXp: { type: integer }
        baseXp: { type: integer }
        styleWeights: { type: object, additionalProperties: { type: number, format: double } }
        styleWeight: { type: number, format: double, description: For the user's style. }
        maxXp: { type: integer, description: What a pass with a score of 100 would earn the user now. }
        cameraSide: { $ref: '#/components/schemas/CameraSide' }
        status: { $ref: '#/components/schemas/LessonStatus' }
        progress: { $ref: '#/components/schemas/LessonProgress' }
    LessonList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Lesson' } }
        nextCursor: { type: string, nullable: true }
    LessonProgress:
      type: object
      required: [bestScore, passed, attempts, firstPassAt]
      properties:
        bestScore: { type: integer, description: 0 before the first attempt. }
        passed: { type: boolean }
        attempts: { type: integer }
        firstPassAt: { type: string, format: date-time, nullable: true }
    LessonDetail:
      allOf:
        - $ref: '#/components/schemas/Lesson'
        - type: object
          required: [introduction, steps, safetyNote, criteria, captions, reference, lastTip]
          properties:
            introduction: { type: string }
            steps: { type: array, items: { type: string } }
            safetyNote: { type: string, nullable: true }
            criteria: { type: array, items: { $ref: '#/components/schemas/Criterion' } }
            captions: { type: array, items: { $ref: '#/components/schemas/Caption' } }
            reference: { $ref: '#/components/schemas/ReferenceClip' }
            lastTip: { type: string, nullable: true }
    Criterion:
      type: object
      required: [id, lessonId, title, description, category, weight, passThreshold]
      properties:
        id: { type: string, example: jab.guard }
        lessonId: { type: string }
        title: { type: string }
        description: { type: string, description: What good looks like. }
        category: { $ref: '#/components/schemas/CriterionCategory' }
        weight: { type: number, format: double }
        passThreshold: { type: integer }
    Caption:
      type: object
      description: Text that the app draws over the lesson video.
      required: [startMs, endMs, text, criterionId]
      properties:
        startMs: { type: integer }
        endMs: { type: integer }
        text: { type: string }
        criterionId: { type: string, nullable: true }
    ReferenceClip:
      type: object
      description: The coach's side-on rep.
      required: [clipUrl, poseTrackUrl, peakMs, facing, overallScore, criterionScores]
      properties:
        clipUrl: { type: string }
        poseTrackUrl: { type: string }
        peakMs: { type: integer }
        facing: { $ref: '#/components/schemas/Facing' }
        overallScore: { type: integer }
        criterionScores:
          type: object
          description: By criterion id, without the estimated ones.
          additionalProperties: { type: integer }

    SubmissionRequest:
      type: object
      required: [id, lessonId, source, durationSec, sizeBytes]
      properties:
        id: { type: string, format: uuid, description: Generated by the client. }
        lessonId: { type: string }
        source: { $ref: '#/components/schemas/SubmissionSource' }
        durationSec: { type: number, format: double }
        sizeBytes: { type: integer, format: int64, minimum: 1 }
    Submission:
      type: object
      required:
        - id
        - userId
        - lessonId
        - lessonTitle
        - durationSec
        - source
        - status
        - errorCode
        - errorDetail
        - uploadUrl
        - clipUrl
        - thumbnailUrl
        - result
        - createdAt
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        lessonId: { type: string }
        lessonTitle: { type: string }
        durationSec: { type: number, format: double }
        source: { $ref: '#/components/schemas/SubmissionSource' }
        status: { $ref: '#/components/schemas/SubmissionStatus' }
        errorCode: { nullable: true, allOf: [{ $ref: '#/components/schemas/SubmissionErrorCode' }] }
        errorDetail:
          type: string
          nullable: true
          description: |
            For `no_pose`: `no_person`, `partial_body`, `too_far`, `not_side_on` or `low_confidence`.
            For `technique_not_detected`, what was seen, when known: `no_movement`, `lead_punch`, `rear_punch`,
            `lead_elbow`, `rear_elbow`, `lead_teep`, `rear_teep`, `lead_round_kick`, `rear_round_kick`, `lead_knee`
            or `rear_knee`.
        uploadUrl: { type: string, nullable: true, description: Set while `status` is `uploading`. }
        clipUrl:
          {
            type: string,
            nullable: true,
            description: Signed and expiring. Null until the playback copy exists.,
          }
        thumbnailUrl: { type: string, nullable: true, description: Signed and expiring. }
        result: { nullable: true, allOf: [{ $ref: '#/components/schemas/AnalysisResult' }] }
        createdAt: { type: string, format: date-time }
    SubmissionList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Submission' } }
        nextCursor: { type: string, nullable: true }
    AnalysisResult:
      type: object
      required:
        - submissionId
        - verdict
        - overallScore
        - criterionResults
        - repetitions
        - facing
        - summary
        - tip
        - tipCriterionId
        - xpAwarded
        - modelVersion
        - growth
      properties:
        submissionId: { type: string, format: uuid }
        verdict: { $ref: '#/components/schemas/Verdict' }
        overallScore: { type: integer }
        criterionResults: { type: array, items: { $ref: '#/components/schemas/CriterionResult' } }
        repetitions: { type: array, items: { $ref: '#/components/schemas/Repetition' } }
        facing: { $ref: '#/components/schemas/Facing' }
        summary: { type: string, example: 'One fix away: 4 of 5 passed' }
        tip: { type: string }
        tipCriterionId: { type: string }
        xpAwarded: { type: integer }
        modelVersion: { type: string }
        growth: { $ref: '#/components/schemas/Growth' }
    Repetition:
      type: object
      required: [startMs, peakMs, endMs, score, passed]
      properties:
        startMs: { type: integer }
        peakMs: { type: integer }
        endMs: { type: integer }
        score: { type: integer }
        passed: { type: boolean, description: The pass rule applied to this rep alone. }
    CriterionResult:
      type: object
      required:
        - criterionId
        - title
        - category
        - score
        - passThreshold
        - passed
        - isEstimated
        - comment
        - evidenceTimeMs
        - evidence
      properties:
        criterionId: { type: string }
        title: { type: string }
        category: { $ref: '#/components/schemas/CriterionCategory' }
        score: { type: integer }
        passThreshold: { type: integer }
        passed: { type: boolean }
        isEstimated: { type: boolean, description: No rep showed the joint. The row reads "Not visible". }
        comment: { type: string }
        evidenceTimeMs: { type: integer, nullable: true, description: The frame that was measured. }
        evidence: { nullable: true, allOf: [{ $ref: '#/components/schemas/Evidence' }] }
    Evidence:
      type: object
      description: What to draw on the frame at `evidenceTimeMs`.
      required: [repetitionIndex, landmarkIndex, targetLabel, targetPolygon]
      properties:
        repetitionIndex: { type: integer }
        landmarkIndex: { type: integer, description: The joint to highlight. }
        targetLabel: { type: string, example: Guard height }
        targetPolygon:
          type: array
          description: The region where the joint belongs, as [x, y] fractions of the frame. Empty for a timing.
          items: { type: array, minItems: 2, maxItems: 2, items: { type: number, format: double } }
    Growth:
      type: object
      description: What the verdict changed, as it stood when the result was written.
      required:
        - xp
        - before
        - after
        - newRank
        - previousScore
        - isPersonalBest
        - categoryChanges
        - weapon
        - unlockedLessons
        - milestones
      properties:
        xp: { $ref: '#/components/schemas/XpCalculation' }
        before: { $ref: '#/components/schemas/LevelProgress' }
        after: { $ref: '#/components/schemas/LevelProgress' }
        newRank: { nullable: true, allOf: [{ $ref: '#/components/schemas/Rank' }] }
        previousScore: { type: integer, nullable: true, description: Of the previous attempt at the lesson. }
        isPersonalBest: { type: boolean, description: False for a first attempt. }
        categoryChanges: { type: array, items: { $ref: '#/components/schemas/CategoryChange' } }
        weapon: { $ref: '#/components/schemas/WeaponMastery' }
        unlockedLessons: { type: array, items: { $ref: '#/components/schemas/UnlockedLesson' } }
        milestones: { type: array, items: { $ref: '#/components/schemas/Milestone' } }
    XpAwardKind: { type: string, enum: [first_pass, repeat_pass, fail] }
    XpCalculation:
      type: object
      description: xpAwarded = baseXp × overallScore / 100 × styleWeight × multiplier.
      required: [kind, baseXp, styleName, styleWeight, multiplier]
      properties:
        kind: { $ref: '#/components/schemas/XpAwardKind' }
        baseXp: { type: integer }
        styleName: { type: string, nullable: true }
        styleWeight: { type: number, format: double }
        multiplier: { type: number, format: double }
    CategoryChange:
      type: object
      required: [category, before, after]
      properties:
        category: { $ref: '#/components/schemas/CriterionCategory' }
        before: { type: integer, nullable: true }
        after: { type: integer }
    UnlockedLesson:
      type: object
      required: [id, title]
      properties:
        id: { type: string }
        title: { type: string }

    PoseTrack:
      type: object
      description: Frames without a person are absent.
      required: [width, height, frames]
      properties:
        width: { type: integer }
        height: { type: integer }
        frames: { type: array, items: { $ref: '#/components/schemas/PoseFrame' } }
    PoseFrame:
      type: object
      required: [timeMs, landmarks]
      properties:
        timeMs: { type: integer }
        landmarks:
          type: array
          description: 33 of [x, y, visibility] in BlazePose order, with x and y as fractions of the upright frame.
          items: { type: array, minItems: 3, maxItems: 3, items: { type: number, format: double } }

    EventsAuthentication:
      type: object
      required: [token]
      properties:
        token: { type: string }
    ServerEventType: { type: string, enum: [ready, submission_changed, submission_deleted] }
    ServerEvent:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/ServerEventType' }
        submissionId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/SubmissionStatus' }
