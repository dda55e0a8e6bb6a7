package account

import (
	"fmt"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/mail"
	"tongzhuo/server/internal/model"
)

// resetText is the reset mail in one language. The instruction takes the code's lifetime in minutes.
type resetText struct{ subject, instruction, disclaimer string }

// resetTexts is model-translated from the English.
var resetTexts = map[contract.Language]resetText{
	contract.LanguageEn: {"Your Tongzhuo code", "Enter this code in Tongzhuo within %d minutes to choose a new password:", "If you did not ask for it, ignore this message. Your password stays the same."},
	contract.LanguageZh: {"同桌验证码", "请在 %d 分钟内在同桌中输入以下验证码，以设置新密码：", "如果这不是你本人的操作，请忽略此邮件，你的密码不会改变。"},
	contract.LanguageEs: {"Tu código de Tongzhuo", "Introduce este código en Tongzhuo en un plazo de %d minutos para elegir una contraseña nueva:", "Si no lo has pedido, ignora este mensaje. Tu contraseña no cambiará."},
	contract.LanguageFr: {"Votre code Tongzhuo", "Saisissez ce code dans Tongzhuo d’ici %d minutes pour choisir un nouveau mot de passe :", "Si vous ne l’avez pas demandé, ignorez ce message. Votre mot de passe reste inchangé."},
	contract.LanguageDe: {"Dein Tongzhuo-Code", "Gib diesen Code innerhalb von %d Minuten in Tongzhuo ein, um ein neues Passwort zu wählen:", "Wenn du ihn nicht angefordert hast, ignoriere diese Nachricht. Dein Passwort bleibt unverändert."},
	contract.LanguageRu: {"Ваш код Tongzhuo", "Введите этот код в Tongzhuo в течение %d минут, чтобы задать новый пароль:", "Если вы не запрашивали код, не обращайте внимания на это письмо. Пароль останется прежним."},
	contract.LanguageJa: {"Tongzhuo の確認コード", "新しいパスワードを設定するには、%d 分以内に Tongzhuo でこのコードを入力してください。", "心当たりがない場合は、このメールを無視してください。パスワードは変更されません。"},
	contract.LanguageKo: {"Tongzhuo 인증 코드", "새 비밀번호를 설정하려면 %d분 안에 Tongzhuo에 이 코드를 입력하세요.", "요청하지 않았다면 이 메일을 무시하세요. 비밀번호는 바뀌지 않습니다."},
	contract.LanguageVi: {"Mã Tongzhuo của bạn", "Nhập mã này vào Tongzhuo trong vòng %d phút để đặt mật khẩu mới:", "Nếu bạn không yêu cầu mã, hãy bỏ qua thư này. Mật khẩu của bạn không thay đổi."},
	contract.LanguageTh: {"รหัส Tongzhuo ของคุณ", "กรอกรหัสนี้ใน Tongzhuo ภายใน %d นาทีเพื่อตั้งรหัสผ่านใหม่:", "หากคุณไม่ได้ขอรหัสนี้ โปรดเพิกเฉยต่ออีเมลนี้ รหัสผ่านของคุณจะไม่เปลี่ยนแปลง"},
	contract.LanguageID: {"Kode Tongzhuo kamu", "Masukkan kode ini di Tongzhuo dalam %d menit untuk membuat kata sandi baru:", "Jika kamu tidak memintanya, abaikan pesan ini. Kata sandimu tidak berubah."},
	contract.LanguageAr: {"رمز Tongzhuo الخاص بك", "أدخل هذا الرمز في Tongzhuo خلال %d دقيقة لاختيار كلمة مرور جديدة:", "إذا لم تطلب هذا الرمز فتجاهل هذه الرسالة. لن تتغير كلمة مرورك."},
}

func buildResetMessage(user *model.User, code string) mail.Message {
	text := resetTexts[user.UILanguage]
	instruction := fmt.Sprintf(text.instruction, int(resetCodeLifetime.Minutes()))
	return mail.Message{To: user.Email, Subject: text.subject, Body: instruction + "\n\n" + code + "\n\n" + text.disclaimer + "\n"}
}
