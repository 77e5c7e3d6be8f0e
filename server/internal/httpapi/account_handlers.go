package httpapi

import (
	"context"

	"mongkon/server/api"
	"mongkon/server/internal/account"
)

// Register implements POST /auth/register.
func (s *Server) Register(ctx context.Context, request api.RegisterRequestObject) (api.RegisterResponseObject, error) {
	var displayName string
	if request.Body.DisplayName != nil {
		displayName = *request.Body.DisplayName
	}
	grant, err := s.Accounts.Register(ctx, request.Body.Email, request.Body.Password, displayName)
	if err != nil {
		return nil, err
	}
	session, err := s.buildSession(ctx, grant)
	return api.Register201JSONResponse{SessionJSONResponse: session}, err
}

// Login implements POST /auth/login.
func (s *Server) Login(ctx context.Context, request api.LoginRequestObject) (api.LoginResponseObject, error) {
	grant, err := s.Accounts.Login(ctx, request.Body.Email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	session, err := s.buildSession(ctx, grant)
	return api.Login200JSONResponse{SessionJSONResponse: session}, err
}

// ListIdentityProviders implements GET /auth/providers.
func (s *Server) ListIdentityProviders(context.Context, api.ListIdentityProvidersRequestObject) (api.ListIdentityProvidersResponseObject, error) {
	return api.ListIdentityProviders200JSONResponse{Items: convertSlice(s.Accounts.IdentityProviders, convertIdentityProvider)}, nil
}

// LoginWithIdentityToken implements POST /auth/social.
func (s *Server) LoginWithIdentityToken(ctx context.Context, request api.LoginWithIdentityTokenRequestObject) (api.LoginWithIdentityTokenResponseObject, error) {
	grant, err := s.Accounts.LoginWithIdentityToken(ctx, request.Body.ProviderID, request.Body.IDToken, request.Body.Nonce)
	if err != nil {
		return nil, err
	}
	session, err := s.buildSession(ctx, grant)
	return api.LoginWithIdentityToken200JSONResponse{SessionJSONResponse: session}, err
}

// RefreshSession implements POST /auth/refresh.
func (s *Server) RefreshSession(ctx context.Context, _ api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	grant, err := s.Accounts.RefreshSession(ctx, getPrincipal(ctx))
	if err != nil {
		return nil, err
	}
	session, err := s.buildSession(ctx, grant)
	return api.RefreshSession200JSONResponse{SessionJSONResponse: session}, err
}

// Logout implements POST /auth/logout.
func (s *Server) Logout(ctx context.Context, _ api.LogoutRequestObject) (api.LogoutResponseObject, error) {
	return api.Logout204Response{}, s.Accounts.EndSession(ctx, getPrincipal(ctx))
}

// RequestPasswordReset implements POST /auth/password-reset.
func (s *Server) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	return api.RequestPasswordReset204Response{}, s.Accounts.RequestPasswordReset(ctx, request.Body.Email)
}

// ConfirmPasswordReset implements POST /auth/password-reset/confirm.
func (s *Server) ConfirmPasswordReset(ctx context.Context, request api.ConfirmPasswordResetRequestObject) (api.ConfirmPasswordResetResponseObject, error) {
	grant, err := s.Accounts.ConfirmPasswordReset(ctx, request.Body.Email, request.Body.Code, request.Body.Password)
	if err != nil {
		return nil, err
	}
	session, err := s.buildSession(ctx, grant)
	return api.ConfirmPasswordReset200JSONResponse{SessionJSONResponse: session}, err
}

// DeleteAccount implements DELETE /account.
func (s *Server) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, s.Accounts.DeleteAccount(ctx, getUserID(ctx))
}

func (s *Server) buildSession(ctx context.Context, grant account.Grant) (api.SessionJSONResponse, error) {
	userProfile, err := s.getUserProfile(ctx, grant.UserID)
	return api.SessionJSONResponse{Token: grant.Token, Profile: userProfile}, err
}

func convertIdentityProvider(provider *account.IdentityProvider) api.IdentityProvider {
	return api.IdentityProvider{ID: provider.ID, Name: provider.Name, Issuer: provider.Issuer, ClientIds: provider.ClientIDs}
}
